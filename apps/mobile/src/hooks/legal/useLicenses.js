import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../config/queryKeys';

async function loadLicenses() {
  // A dynamic import keeps this large file out of start-up.
  const { default: licenses } = await import('../../../assets/licenses.json');
  return licenses.entries.map(({ paragraphIndexes, ...entry }) => ({
    ...entry,
    text: paragraphIndexes.map((index) => licenses.paragraphs[index]).join('\n\n'),
  }));
}

/** The data is a list of `{ name, license, text }`. */
export const useLicenses = () => useQuery({ queryKey: queryKeys.licenses, queryFn: loadLicenses });
