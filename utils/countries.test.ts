import { searchCountries } from './countries';

test.each([
  ['swe', 'SE'],
  ['UK', 'GB'],
  ['usa', 'US'],
  ['Deutschland', 'DE'],
  ['cote', 'CI'],
  ['niger', 'NE'],
])('searchCountries ranks the right country first for "%s"', (text, expectedCode) => {
  expect(searchCountries(text)[0]?.code).toBe(expectedCode);
});

test('searchCountries returns nothing for an unknown name', () => {
  expect(searchCountries('Atlantis')).toEqual([]);
});
