const DOI_PATTERN = /^10\.\d{4,9}(\.\d+)*\/[^\s\p{C}]+$/u;
const DOI_LABEL = /^doi[:\s]+/i;
const DOI_RESOLVER = /^(https?:\/\/)?((dx|www)\.)?doi\.org\//i;
const URL_SCHEME = /^[a-z][a-z\d+-]*:/i;

function decodePercentEscapes(text: string): string | null {
  try {
    return decodeURIComponent(text);
  } catch {
    return null;
  }
}

/** Returns the bare DOI in `text`, which may have a "doi:" label or be a doi.org URL. */
export function parseDoi(text: string): string | null {
  const unlabelledText = text.trim().replace(DOI_LABEL, '');
  const doi = DOI_RESOLVER.test(unlabelledText)
    ? decodePercentEscapes(unlabelledText.replace(DOI_RESOLVER, ''))
    : unlabelledText;
  return doi !== null && DOI_PATTERN.test(doi) ? doi : null;
}

export function buildDoiUrl(doi: string): string {
  return `https://doi.org/${doi.split('/').map(encodeURIComponent).join('/')}`;
}

/** Returns `text` as an http(s) URL, or null. A missing scheme means https. */
export function parseWebUrl(text: string): string | null {
  const url = URL.parse(URL_SCHEME.test(text) ? text : `https://${text}`);
  const isWebUrl =
    url !== null &&
    ['http:', 'https:'].includes(url.protocol) &&
    url.hostname.includes('.') &&
    url.username === '' &&
    url.password === '';
  return isWebUrl ? url.href : null;
}
