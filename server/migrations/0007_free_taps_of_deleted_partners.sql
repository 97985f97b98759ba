-- Only a partner's account deletion cleared "matched_user_id". Such a tap waits for a pairing again.
UPDATE "similar_idea_taps" SET "conversation_id" = NULL
WHERE "matched_user_id" IS NULL AND "conversation_id" IS NOT NULL;
