import { countries, getCountryData, type TCountryCode } from 'countries-list';

export interface Country {
  /** An ISO 3166-1 alpha-2 code. */
  code: string;
  name: string;
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

export function getCountryName(code: string): string {
  return getCountryData(code as TCountryCode).name;
}

/** Matches codes and English, native and alternative names. Matches at the start come first. */
export function searchCountries(text: string): Country[] {
  const query = foldText(text);
  return Object.entries(countries)
    .map(([code, { name, native, alias = [] }]) => {
      const names = [name, native, code, ...alias].map(foldText);
      const ranks = [
        names.includes(query),
        foldText(name).startsWith(query),
        names.some((candidate) => candidate.includes(query)),
      ];
      return { code, name, rank: ranks.indexOf(true) };
    })
    .filter(({ rank }) => rank !== -1)
    .sort((first, second) => first.rank - second.rank || first.name.localeCompare(second.name))
    .map(({ code, name }) => ({ code, name }));
}
