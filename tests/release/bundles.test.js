import { readdir, readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { basename, join } from 'node:path';

import { beforeAll, expect, test } from 'vitest';

import { APP_DIRECTORY, runExpoCli } from './expoCli';

const PHONE_PLATFORMS = ['ios', 'android'];
const PLATFORMS = [...PHONE_PLATFORMS, 'web'];

/** Returns the modules in a platform's chunks, as paths from the workspace root. */
async function listBundledModules(platform, isChunkIncluded = () => true) {
  const bundleDirectory = join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileNames = await readdir(bundleDirectory);
  const sourceMapTexts = await Promise.all(
    fileNames
      .filter(
        (fileName) => fileName.endsWith('.map') && isChunkIncluded(basename(fileName, '.map')),
      )
      .map((fileName) => readFile(join(bundleDirectory, fileName), 'utf8')),
  );
  return sourceMapTexts.flatMap((text) => JSON.parse(text).sources);
}

beforeAll(() => {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
  const bytecodeArgs = hasHermesCompiler ? [] : ['--no-bytecode'];
  return runExpoCli(APP_DIRECTORY, [
    'export',
    '--platform',
    'all',
    '--source-maps',
    // Metro's default leaves one of two cores idle.
    `--max-workers=${availableParallelism()}`,
    ...bytecodeArgs,
  ]);
});

test.each(PLATFORMS)('the %s release holds no module from dev/ or tests/', async (platform) => {
  const modulePaths = await listBundledModules(platform);

  expect(modulePaths).toContain('/apps/mobile/index.js');
  expect(modulePaths.filter((path) => /^\/(dev|tests)\/|@upcurl\/dev/.test(path))).toEqual([]);
});

test.each(PHONE_PLATFORMS)(
  'the %s release runs the model natively, not on LiteRT.js',
  async (platform) => {
    const modulePaths = await listBundledModules(platform);

    expect(modulePaths).toContainEqual(expect.stringContaining('/react-native-fast-tflite/'));
    expect(modulePaths.filter((path) => path.includes('/@litertjs/'))).toEqual([]);
  },
);

test('the start-up chunks of the web release hold neither Firebase nor the pose runtime', async () => {
  const html = await readFile(join(APP_DIRECTORY, 'dist/index.html'), 'utf8');
  const modulePaths = await listBundledModules('web', (chunkName) => html.includes(chunkName));
  // The module of a .wasm asset is only its URL, so this matches JavaScript files.
  const deferredCodePattern = /node_modules\/(@?firebase|@litertjs)\/.*js$/;

  expect(modulePaths).toContain('/apps/mobile/index.js');
  expect(modulePaths.filter((path) => deferredCodePattern.test(path))).toEqual([]);
});
