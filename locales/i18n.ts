import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import agreement from './en/agreement.json';
import auth from './en/auth.json';
import collaborations from './en/collaborations.json';
import common from './en/common.json';
import feed from './en/feed.json';
import files from './en/files.json';
import matching from './en/matching.json';
import messages from './en/messages.json';
import moderation from './en/moderation.json';
import network from './en/network.json';
import notifications from './en/notifications.json';
import offerings from './en/offerings.json';
import profile from './en/profile.json';
import proposals from './en/proposals.json';
import publications from './en/publications.json';
import questions from './en/questions.json';
import search from './en/search.json';
import settings from './en/settings.json';
import similarIdea from './en/similarIdea.json';
import tags from './en/tags.json';
import taskAccess from './en/taskAccess.json';
import tasks from './en/tasks.json';
import ui from './en/ui.json';

const en = {
  agreement,
  auth,
  collaborations,
  common,
  feed,
  files,
  matching,
  messages,
  moderation,
  network,
  notifications,
  offerings,
  profile,
  proposals,
  publications,
  questions,
  search,
  settings,
  similarIdea,
  tags,
  taskAccess,
  tasks,
  ui,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  // Hermes has no Intl.PluralRules. i18next then distinguishes "one" from "other", which is correct
  // for English; a language with more plural forms needs a polyfill.
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names such as O'Neil.
  interpolation: { escapeValue: false },
});
