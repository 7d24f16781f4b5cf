import englishNames from 'i18n-iso-countries/langs/en.json';
import castArray from 'lodash/castArray';
import deburr from 'lodash/deburr';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

// Ignores case, accents and punctuation, so that "cote d’ivoire" matches "Côte d'Ivoire".
const toSearchText = (text) =>
  deburr(text)
    .toLowerCase()
    .replace(/[\s.,'’()-]/g, '');

const getCountryNames = (code) => castArray(englishNames.countries[code] ?? code);

export const isCountryCode = (code) => Object.hasOwn(englishNames.countries, code);

export const getCountryName = (code) => getCountryNames(code)[0];

export const getCountryFlag = (code) =>
  String.fromCodePoint(
    ...[...code].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );

const getSearchIndex = once(() => {
  const entries = Object.keys(englishNames.countries).map((code) => ({
    code,
    terms: [...getCountryNames(code), code].map(toSearchText),
  }));
  return sortBy(entries, ({ terms }) => terms[0]);
});

/** Returns the matching ISO codes: exact matches, then prefix matches, then the rest by name. */
export function searchCountries(query) {
  const searchText = toSearchText(query);
  const matches = getSearchIndex().filter(({ terms }) =>
    terms.some((term) => term.includes(searchText)),
  );
  return sortBy(
    matches,
    ({ terms }) => !terms.includes(searchText),
    ({ terms }) => !terms.some((term) => term.startsWith(searchText)),
  ).map(({ code }) => code);
}
