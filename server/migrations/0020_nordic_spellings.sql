-- Spells out ø and å like the umlauts: "Sørensen" is both Sorensen and Soerensen.
CREATE OR REPLACE FUNCTION search_split_words(content text, folded text)
RETURNS TABLE (word_position bigint, word text, stems text[])
LANGUAGE sql STABLE PARALLEL SAFE
BEGIN ATOMIC
  SELECT word_position, word,
    array_remove(ARRAY[
      search_stem(word), search_stem(nullif(base_word, word)), search_stem(nullif(spelled_word, word))
    ], NULL)
  FROM replace(replace(replace(replace(replace(lower(normalize(content) COLLATE "und-x-icu"),
      'ä', 'ae'), 'ö', 'oe'), 'ü', 'ue'), 'ø', 'oe'), 'å', 'aa') spelled,
    unnest(
      split_words(folded),
      split_words(apply_word_forms(folded)),
      CASE WHEN normalize(content) ~ '[äöüøåÄÖÜØÅ]' THEN split_words(fold_text(spelled)) END
    ) WITH ORDINALITY AS words (word, base_word, spelled_word, word_position)
  WHERE length(word) BETWEEN 1 AND 100;
END;
--> statement-breakpoint

-- Makes `loadWordForms` rebuild the search documents.
DELETE FROM word_forms;
