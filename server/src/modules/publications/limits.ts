export const MAX_PUBLICATION_COUNT = 2000;
export const MAX_TITLE_LENGTH = 1000;
export const MAX_VENUE_LENGTH = 500;
export const MAX_DOI_LENGTH = 300;
export const MAX_URL_LENGTH = 2000;
export const MAX_KEYWORD_COUNT = 30;
export const MAX_KEYWORD_LENGTH = 100;
export const MIN_YEAR = 1000;
export const MAX_YEAR = 2100;
/** Above `MAX_PUBLICATION_COUNT`, so that a user can choose from a group's whole library. */
export const MAX_FILE_ENTRY_COUNT = 5000;

export const PUBLICATION_LIMIT_MESSAGE = `A profile holds at most ${MAX_PUBLICATION_COUNT.toLocaleString('en')} publications`;
