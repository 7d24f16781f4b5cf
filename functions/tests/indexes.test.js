import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { describe, expect, test } from 'vitest';
import * as queries from '../src/shared/queries.js';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
const readSource = (path) => readFileSync(join(ROOT_DIRECTORY, path), 'utf8');
const indexConfig = JSON.parse(readSource('config/firebase/firestore.indexes.json'));

const BOARDS = [null, 'SE'].flatMap((country) =>
  [null, 'beginner'].map((level) => ({ metric: 'maxReps', periodKey: 'all', country, level })),
);

/** Argument lists that produce every shape of a query. The other queries take one id. */
const ARGUMENT_LISTS = {
  selectBoard: BOARDS.map((board) => [board]),
  selectEntriesAbove: BOARDS.map((board) => [board, 10]),
  selectMemberEntries: BOARDS.map((board) => [board, ['id']]),
  selectMemberEntriesInRange: BOARDS.map((board) => [board, ['id'], 10, 20]),
};

const SPECS = Object.entries(queries).flatMap(([name, select]) =>
  (ARGUMENT_LISTS[name] ?? [['id']])
    .flatMap((argumentList) => select(...argumentList))
    .map((spec) => [name, spec]),
);

function describeRequiredIndex({ path, isCollectionGroup, filters, order }) {
  const isRangeFilter = ([, operator]) => /^[<>]/.test(operator);
  const rangeField = filters.find(isRangeFilter)?.[0];
  const [sortField, direction] = order ?? [rangeField, 'asc'];
  expect(filters.filter(isRangeFilter).every(([field]) => field === sortField)).toBe(true);
  return {
    collectionGroup: path.split('/').at(-1),
    queryScope: isCollectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION',
    equalityFields: filters.filter((filter) => !isRangeFilter(filter)).map(([field]) => field),
    sortField,
    sortOrder: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
  };
}

/** Firestore indexes each field in collection scope, unless an override says otherwise. */
function hasSingleFieldIndex({ collectionGroup, queryScope, sortOrder }, field) {
  const findOverride = (fieldPath) =>
    indexConfig.fieldOverrides.find(
      (override) =>
        override.collectionGroup === collectionGroup && override.fieldPath === fieldPath,
    );
  const override = findOverride(field) ?? findOverride('*');
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some(
    (index) => index.queryScope === queryScope && index.order === sortOrder,
  );
}

function matchesCompositeIndex(requiredIndex, { collectionGroup, queryScope, fields }) {
  const prefixFields = fields.slice(0, -1).map((field) => field.fieldPath);
  return (
    collectionGroup === requiredIndex.collectionGroup &&
    queryScope === requiredIndex.queryScope &&
    prefixFields.toSorted().join() === requiredIndex.equalityFields.toSorted().join() &&
    fields.at(-1).fieldPath === requiredIndex.sortField &&
    fields.at(-1).order === requiredIndex.sortOrder
  );
}

function isIndexed(spec) {
  const requiredIndex = describeRequiredIndex(spec);
  const fields = [...requiredIndex.equalityFields, requiredIndex.sortField].filter(Boolean);
  if (fields.length === 1) return hasSingleFieldIndex(requiredIndex, fields[0]);
  return indexConfig.indexes.some((index) => matchesCompositeIndex(requiredIndex, index));
}

function findSources(directory, pattern) {
  return readdirSync(join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((path) => path.endsWith('.js') && !path.endsWith('.test.js'))
    .filter((path) => pattern.test(readSource(join(directory, path))));
}

describe('firestore.indexes.json', () => {
  test.each(SPECS)('has the index for %s: %j', (_name, spec) => {
    expect(isIndexed(spec)).toBe(true);
  });

  test('has no composite index that no query uses', () => {
    const requiredIndexes = SPECS.map(([, spec]) => describeRequiredIndex(spec));
    const unusedIndexes = indexConfig.indexes.filter(
      (index) =>
        !requiredIndexes.some((requiredIndex) => matchesCompositeIndex(requiredIndex, index)),
    );
    expect(unusedIndexes).toEqual([]);
  });

  test.each([
    { path: 'leaderboard', filters: [], order: ['updatedAt', 'desc'] },
    { path: 'leaderboard', filters: [['country', '==', 'SE']], order: ['value', 'desc'] },
    { path: 'messages', filters: [['kind', '==', 'text']], isCollectionGroup: true },
  ])('has no index for %j', (spec) => {
    expect(isIndexed(spec)).toBe(false);
  });
});

describe('the source', () => {
  const sourceDirectories = ['functions/src', 'apps/mobile/src/services/community'];
  const findFileNames = (pattern) =>
    sourceDirectories
      .flatMap((directory) => findSources(directory, pattern))
      .map((path) => basename(path));

  test('declares query specs in shared/queries.js only', () => {
    expect(findFileNames(/\bfilters:/)).toEqual(['queries.js']);
  });

  test('filters and orders only in the two modules that convert specs', () => {
    expect(findFileNames(/\b(where|orderBy)\(/)).toEqual(['firestore.js', 'buildQuery.js']);
  });
});
