import { beforeEach, describe, expect, test, vi } from 'vitest';

import { storedValues } from '../../../../../tests/support/fakeAsyncStorage';
import { profileService } from '../profile/profileService';
import { accountService } from './accountService';

vi.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'US' }] }));
vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../../../../../tests/support/fakeAsyncStorage'),
);
vi.mock('expo-crypto', () => import('node:crypto'));

const LINKS = [{ platform: 'x', handle: 'ana' }];
const SERVER_PROFILE = { displayName: 'Ana', country: 'SE', level: 'advanced', socialLinks: LINKS };

function createFakeBackend(userId, profile = null) {
  const authenticate = async () => ({ id: userId, email: `${userId}@example.com` });
  const backend = {
    profile,
    auth: { signIn: authenticate, signUp: authenticate, reloadUser: async () => {} },
    profiles: {
      readProfile: async () => backend.profile,
      async tryCreateProfile(_userId, publicProfile) {
        backend.profile = publicProfile;
        return true;
      },
      async updateProfile(_userId, changes) {
        backend.profile = { ...backend.profile, ...changes };
      },
    },
  };
  return backend;
}

async function signInAsAna() {
  const backend = createFakeBackend('ana', SERVER_PROFILE);
  await accountService.signIn(backend, {});
  await accountService.syncProfile(backend);
  return backend;
}

async function signUpAsBen() {
  const backend = createFakeBackend('ben');
  await accountService.signUp(backend, { displayName: 'Ben' });
  await accountService.syncProfile(backend);
  return backend;
}

beforeEach(() => storedValues.clear());

describe('sign-up', () => {
  test('sends the chosen name and only the public fields of the profile', async () => {
    await profileService.updateProfile({ socialLinks: LINKS });
    const { profile } = await signUpAsBen();
    expect(profile).toEqual({
      displayName: 'Ben',
      country: 'US',
      level: 'beginner',
      socialLinks: LINKS,
    });
  });

  test("does not give a second account the first one's social links", async () => {
    await signInAsAna();
    await accountService.clearUser();
    expect((await signUpAsBen()).profile.socialLinks).toEqual([]);
  });

  test("leaves the phone's history with the first account", async () => {
    await signInAsAna();
    await accountService.clearUser();
    await signUpAsBen();
    expect((await accountService.readAccount()).historyOwnerId).toBe('ana');
  });
});

describe('syncProfile', () => {
  test("replaces a new phone's defaults with the account's profile", async () => {
    const backend = await signInAsAna();
    expect(await profileService.readProfile()).toMatchObject({ ...SERVER_PROFILE, isGuest: false });
    expect(backend.profile).toEqual(SERVER_PROFILE);
  });

  test('keeps an edit from this phone and an edit from another', async () => {
    const backend = await signInAsAna();
    await profileService.updateProfile({ displayName: 'Anabel' });
    await backend.profiles.updateProfile('ana', { country: 'NO' });

    await accountService.syncProfile(backend);

    const expected = { displayName: 'Anabel', country: 'NO' };
    expect(backend.profile).toMatchObject(expected);
    expect(await profileService.readProfile()).toMatchObject(expected);
  });

  test('does not recreate a profile that was deleted', async () => {
    const backend = await signInAsAna();
    backend.profile = null;
    expect((await accountService.syncProfile(backend)).isDeletionStarted).toBe(true);
    expect(backend.profile).toBeNull();
  });
});
