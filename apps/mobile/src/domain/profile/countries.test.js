import { expect, test } from 'vitest';

import { getCountryFlag, searchCountries } from './countries';

test.each([
  ['côte d’ivoire', 'CI'],
  ['aland', 'AX'],
  ['México', 'MX'],
  [' GERMANY ', 'DE'],
  ['uk', 'GB'],
  ['india', 'IN'],
])('the query "%s" lists %s first', (query, expectedCode) => {
  expect(searchCountries(query)[0]).toBe(expectedCode);
});

test('an empty query lists the 249 ISO 3166-1 countries and Kosovo', () => {
  expect(searchCountries('')).toHaveLength(250);
});

test('an unknown name matches nothing', () => {
  expect(searchCountries('Atlantis')).toEqual([]);
});

test('a flag is the pair of regional indicators for the code', () => {
  expect(getCountryFlag('BR')).toBe('🇧🇷');
});
