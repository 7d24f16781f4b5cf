import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { APP_DIRECTORY, buildLicenses, OUTPUT_PATH } from './buildLicenses.mjs';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

const committedLicenses = readJson(OUTPUT_PATH);
const listedNames = committedLicenses.entries.map(({ name }) => name);

test('licenses.json matches the installed dependencies', () => {
  expect(committedLicenses, 'run `npm run licenses`').toEqual(buildLicenses());
});

test('every direct dependency is listed, except the workspace and the build plugin', () => {
  const { dependencies } = readJson(join(APP_DIRECTORY, 'package.json'));
  const unlistedNames = Object.keys(dependencies).filter((name) => !listedNames.includes(name));
  expect(unlistedNames).toEqual(['@upcurl/functions', 'expo-build-properties']);
});

test('transitive dependencies are listed', () => {
  expect(listedNames).toEqual(expect.arrayContaining(['scheduler', '@firebase/firestore']));
});

test('the pose model and the typeface are listed first', () => {
  expect(listedNames.slice(0, 2)).toEqual(['MoveNet pose model', 'Inter typeface']);
});
