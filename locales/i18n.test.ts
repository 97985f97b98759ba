import './i18n';

import { t } from 'i18next';

// Hermes has no Intl.PluralRules. i18next looks it up at the first translation with a count.
beforeAll(() => {
  Reflect.deleteProperty(Intl, 'PluralRules');
});

test.each([
  [0, '0 reviews'],
  [1, '1 review'],
  [2, '2 reviews'],
])('t selects the plural form for %i without Intl.PluralRules', (reviewCount, expected) => {
  expect(t('person.rating', { rating: '4.0', count: reviewCount })).toBe(
    `rated 4.0 from ${expected}`,
  );
});
