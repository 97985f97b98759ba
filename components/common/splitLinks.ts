import { tokenize } from 'linkifyjs';

export interface TextSegment {
  text: string;
  url?: string;
}

/** Without a scheme, file names such as fit.py and notes.md would pass for domain names. */
const EXPLICIT_LINK_PATTERN = /^(https?:\/\/|www\.)/i;

/** A DOI that is not part of a URL. Brackets count only in pairs, and closing punctuation not at all. */
const DOI_PATTERN =
  /((?<![\w/.=])10\.\d{4,9}\/(?:[^\s()[\]]|\([^\s()]*\)|\[[^\s[\]]*\])+(?<![.,;:!?'"’”]))/;

function buildDoiUrl(doi: string): string {
  return `https://doi.org/${doi.split('/').map(encodeURIComponent).join('/')}`;
}

function splitWebLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => {
    const isLink = token.t === 'email' || (token.isLink && EXPLICIT_LINK_PATTERN.test(token.v));
    return { text: token.toString(), url: isLink ? token.toHref('https') : undefined };
  });
}

/** Splits `text` into plain segments and links: web addresses, email addresses and DOIs. */
export function splitLinks(text: string): TextSegment[] {
  // The pattern's capture group puts each DOI at an odd index.
  return text
    .split(DOI_PATTERN)
    .flatMap((part, index) =>
      index % 2 === 1 ? { text: part, url: buildDoiUrl(part) } : splitWebLinks(part),
    );
}
