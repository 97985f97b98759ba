const DELIMITED_TEXT = /(?<!\\)(\$\$?)((?:\\.|[^$\\])+)\1/gs;
const MATH_SYNTAX = /\\[a-z]|[\^_]/i;
const WORD_BESIDE_SPACE = /\p{L}{2}\s|\s\p{L}{2}/u;

interface Segment {
  /** Without the dollar signs around math. */
  text: string;
  isMath: boolean;
}

/** Exporters leave the dollar signs of prices unescaped: "$5 and $10", "$5–$10". */
function isMath(content: string, nextCharacter: string): boolean {
  const isPriceRange = /^\d/.test(content) && /\d/.test(nextCharacter);
  return MATH_SYNTAX.test(content) || !(isPriceRange || WORD_BESIDE_SPACE.test(content));
}

/** Splits `text` into math and the text around it, in which a dollar sign is literal. */
export function splitMath(text: string): Segment[] {
  const segments: Segment[] = [];
  const pattern = new RegExp(DELIMITED_TEXT);
  let startIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const content = match[2] ?? '';
    if (isMath(content, text.charAt(pattern.lastIndex))) {
      segments.push(
        { text: text.slice(startIndex, match.index), isMath: false },
        { text: content, isMath: true },
      );
      startIndex = pattern.lastIndex;
    } else {
      // The closing sign may open real math.
      pattern.lastIndex = match.index + 1;
    }
  }
  return [...segments, { text: text.slice(startIndex), isMath: false }];
}
