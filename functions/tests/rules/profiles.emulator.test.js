import { describe, expect, test } from 'vitest';
import { MAX_BLOCKED_USERS } from '../../src/shared/chat.js';
import {
  DISPLAY_NAME_MAX_LENGTH,
  DISPLAY_NAME_MIN_LENGTH,
  LEVELS,
  SOCIAL_HANDLE_MAX_LENGTH,
  SOCIAL_PLATFORMS,
} from '../../src/shared/profile.js';
import { buildIds, buildProfile } from '../support/documents.js';
import { firestore as adminFirestore, writeDocuments } from '../support/isolatedProject.js';
import { getAllowedRoles, isAllowed, setUpRulesEnvironment } from '../support/rulesEnvironment.js';

const PATH = 'profiles/owner';

setUpRulesEnvironment();

const writeProfile = (overrides) => (firestore) =>
  firestore.doc(PATH).set(buildProfile('owner', overrides));

const buildLinks = (handle) => SOCIAL_PLATFORMS.map((platform) => ({ platform, handle }));

describe('profile access', () => {
  test.each([
    ['get', ['owner'], (firestore) => firestore.doc(PATH).get()],
    ['list', [], (firestore) => firestore.collection('profiles').get()],
    ['update', ['owner'], writeProfile({ displayName: 'Renamed' })],
    ['delete', [], (firestore) => firestore.doc(PATH).delete()],
  ])('allows %s to %j', async (_operationName, expectedRoles, operation) => {
    expect(await getAllowedRoles(operation)).toEqual(expectedRoles);
  });

  test('allows create to the owner alone', async () => {
    await adminFirestore.doc(PATH).delete();
    expect(await getAllowedRoles(writeProfile())).toEqual(['owner']);
  });

  test('refuses to recreate the profile of a deleted account', async () => {
    await adminFirestore.doc(PATH).delete();
    await writeDocuments({ 'deletedAccounts/owner': {} });
    expect(await isAllowed('owner', writeProfile())).toBe(false);
  });
});

describe('profile fields', () => {
  test.each([
    ['the shortest name', { displayName: 'a'.repeat(DISPLAY_NAME_MIN_LENGTH) }],
    ['the longest name, in emoji', { displayName: '💪'.repeat(DISPLAY_NAME_MAX_LENGTH) }],
    ['a link for each platform', { socialLinks: buildLinks('a'.repeat(SOCIAL_HANDLE_MAX_LENGTH)) }],
    ['the longest block list', { blockedUserIds: buildIds('user', MAX_BLOCKED_USERS) }],
    ...LEVELS.map((level) => [`level ${level}`, { level }]),
  ])('accepts %s', async (_description, overrides) => {
    expect(await isAllowed('owner', writeProfile(overrides))).toBe(true);
  });

  test.each([
    ['a short name', { displayName: 'a'.repeat(DISPLAY_NAME_MIN_LENGTH - 1) }],
    ['a long name', { displayName: 'a'.repeat(DISPLAY_NAME_MAX_LENGTH + 1) }],
    ['a blank name', { displayName: '     ' }],
    ['a country name', { country: 'Sweden' }],
    ['an unknown level', { level: 'elite' }],
    ['a long handle', { socialLinks: buildLinks('a'.repeat(SOCIAL_HANDLE_MAX_LENGTH + 1)) }],
    ['a handle with a path', { socialLinks: buildLinks('a/../b') }],
    ['an unknown platform', { socialLinks: [{ platform: 'other', handle: 'ana' }] }],
    ['too many links', { socialLinks: [...buildLinks('ana'), { platform: 'x', handle: 'b' }] }],
    ['a long block list', { blockedUserIds: buildIds('user', MAX_BLOCKED_USERS + 1) }],
    ['an email', { email: 'owner@example.com' }],
    ['a premium field', { premium: true }],
    ['an entitlement field', { entitlement: { active: true } }],
    ['a role field', { role: 'admin' }],
    ['a role inside a link', { socialLinks: [{ platform: 'x', handle: 'ana', role: 'admin' }] }],
  ])('refuses %s', async (_description, overrides) => {
    expect(await isAllowed('owner', writeProfile(overrides))).toBe(false);
  });
});
