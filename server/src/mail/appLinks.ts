import type { Config } from '../config.ts';

const ID = ':id{[0-9a-f-]{36}}';

/**
 * The title of the page for each of the app's deep links. Anyone can open these pages, so they look
 * the same whether or not their target exists. Only a task that is shared by link has its own page.
 */
export const TITLES_BY_LINK_PATTERN = {
  [`tasks/${ID}`]: 'See this task on Etal',
  [`tasks/${ID}/proposals`]: 'Read your proposals on Etal',
  [`tasks/${ID}/questions`]: 'Read the questions on Etal',
  [`proposals/${ID}`]: 'Read this proposal on Etal',
  [`conversations/${ID}`]: 'Continue the conversation on Etal',
  [`collaborations/${ID}`]: 'See your collaboration on Etal',
  [`collaborations/${ID}/review`]: 'Write your review on Etal',
  [`users/${ID}`]: 'Meet this researcher on Etal',
  feed: 'See your matches on Etal',
  messages: 'Read your messages on Etal',
  collaborations: 'See your collaborations on Etal',
  network: 'See your network on Etal',
  notifications: 'See what’s new on Etal',
  settings: 'Open your Etal settings',
  'settings/notifications': 'Choose what Etal sends you',
  staff: 'Review reports on Etal',
};

/** The paths that a phone opens in the app. `*` stands for an id. app.config.ts repeats them. */
export const APP_LINK_PATHS = Object.keys(TITLES_BY_LINK_PATTERN).map(
  (pattern) => `/web/${pattern.replace(ID, '*')}`,
);

/** Returns the URL of the page at `link`. Mail clients do not open `etal://` links themselves. */
export function buildWebUrl(config: Config, link: string): string {
  return `${config.PUBLIC_URL}/web/${link}`;
}
