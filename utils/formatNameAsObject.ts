import { t } from 'i18next';

/** The API's `displayName` for a user whom the viewer may not see. */
export const MASKED_NAME = 'Unavailable researcher';

/** Returns the words for a user after a verb, as in "Block Lena" or "Block this researcher". */
export function formatNameAsObject(displayName: string): string {
  return displayName === MASKED_NAME ? t('moderation:thisResearcher') : displayName;
}
