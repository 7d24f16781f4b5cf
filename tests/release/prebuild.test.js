import { copyFile, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { APP_DIRECTORY, ROOT_DIRECTORY, runExpoCli } from './expoCli';

// A scratch project inside the workspace resolves the same packages, and leaves a developer's own
// ios/ and android/ directories untouched.
const PROJECT_DIRECTORY = join(ROOT_DIRECTORY, '.cache/prebuild');
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/Upcurl/Info.plist';

const readProjectFile = (path) => readFile(join(PROJECT_DIRECTORY, path), 'utf8');
const removeProject = () => rm(PROJECT_DIRECTORY, { recursive: true, force: true });

async function listMatches(path, pattern) {
  return [...(await readProjectFile(path)).matchAll(pattern)].map(([, group]) => group);
}

beforeAll(async () => {
  await removeProject();
  await mkdir(PROJECT_DIRECTORY, { recursive: true });
  await copyFile(join(APP_DIRECTORY, 'package.json'), join(PROJECT_DIRECTORY, 'package.json'));
  await writeFile(
    join(PROJECT_DIRECTORY, 'app.config.js'),
    "module.exports = require('@upcurl/mobile/app.config');",
  );
  await runExpoCli(PROJECT_DIRECTORY, ['prebuild', '--no-install']);
});

afterAll(removeProject);

test('Android requests only the permissions that the app uses', async () => {
  const permissions = await listMatches(
    ANDROID_MANIFEST,
    /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
  );
  expect(permissions).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android requests external storage only up to Android 9, whose system camera needs it', async () => {
  expect(await readProjectFile(ANDROID_MANIFEST)).toMatch(
    /WRITE_EXTERNAL_STORAGE"[^>]*android:maxSdkVersion="28"/,
  );
});

test('iOS requests only the camera', async () => {
  expect(await listMatches(INFO_PLIST, /<key>NS(\w+)UsageDescription</g)).toEqual(['Camera']);
});

test('iOS declares no background mode', async () => {
  expect(await readProjectFile(INFO_PLIST)).not.toContain('UIBackgroundModes');
});

test.each([
  [ANDROID_MANIFEST, '<data android:scheme="upcurl"/>'],
  [INFO_PLIST, '<string>upcurl</string>'],
])('%s registers the scheme of invite links', async (path, expectedText) => {
  expect(await readProjectFile(path)).toContain(expectedText);
});

test.each(['android.minSdkVersion=26', 'AsyncStorage_db_size_in_MB=256'])(
  'gradle.properties sets %s',
  async (expectedLine) => {
    expect(await readProjectFile('android/gradle.properties')).toContain(expectedLine);
  },
);

test('Android registers a widget provider', async () => {
  expect(await readProjectFile(ANDROID_MANIFEST)).toContain('android.appwidget.provider');
});

test('iOS has a widget extension', async () => {
  expect(await readProjectFile('ios/ExpoWidgetsTarget/Info.plist')).toContain(
    'com.apple.widgetkit-extension',
  );
});
