import { Mutex } from 'async-mutex';
import isEmpty from 'lodash/isEmpty';
import { z } from 'zod';

import {
  mergeProfiles,
  publicProfileSchema,
  toPublicProfile,
} from '../../domain/community/publicProfile';
import { profileService } from '../profile/profileService';
import { recordStore } from '../storage/recordStore';
import { communityCache } from './communityCache';

const ACCOUNT_KEY = 'community:account';

const accountSchema = z.object({
  // Mirrors Firebase Auth, so that start-up knows a guest without loading the SDK.
  user: z.object({ id: z.string(), email: z.string() }).nullable(),
  // The public profile that this phone and the server last agreed on.
  syncedProfile: publicProfileSchema.nullable(),
  isDeletionStarted: z.boolean(),
  // The account that this phone's workouts upload to. Any other is asked first.
  historyOwnerId: z.string().nullable(),
});

const SIGNED_OUT = { user: null, syncedProfile: null, isDeletionStarted: false };
const INITIAL_ACCOUNT = { ...SIGNED_OUT, historyOwnerId: null };

function updateAccount(getChanges) {
  return recordStore.update(ACCOUNT_KEY, accountSchema, (storedAccount) => {
    const account = storedAccount ?? INITIAL_ACCOUNT;
    return { ...account, ...getChanges(account) };
  });
}

/** Resolves with the agreed public profile, or with null if the account's deletion has started. */
async function reconcileProfiles(backend, userId, synced) {
  const remote = await backend.profiles.readProfile(userId);
  const local = toPublicProfile(await profileService.readProfile());
  if (!remote) {
    const isCreated = !synced && (await backend.profiles.tryCreateProfile(userId, local));
    return isCreated ? local : null;
  }
  const { merged, localChanges, remoteChanges } = mergeProfiles({ local, remote, synced });
  if (!isEmpty(localChanges)) await profileService.updateProfile(localChanges);
  if (!isEmpty(remoteChanges)) await backend.profiles.updateProfile(userId, remoteChanges);
  return merged;
}

/** The device's side of the account. Each method resolves with the account record. */
class AccountService {
  #syncMutex = new Mutex();

  async readAccount() {
    return (await recordStore.read(ACCOUNT_KEY, accountSchema)) ?? INITIAL_ACCOUNT;
  }

  async signIn(backend, credentials) {
    return this.#storeUser(await backend.auth.signIn(credentials));
  }

  async signUp(backend, { displayName, ...credentials }) {
    const user = await backend.auth.signUp(credentials);
    const { historyOwnerId } = await this.readAccount();
    // The links on this phone belong to the earlier account, if there was one.
    return this.#storeUser(user, { displayName, ...(historyOwnerId && { socialLinks: [] }) });
  }

  async clearUser() {
    const account = await updateAccount(() => SIGNED_OUT);
    await profileService.updateProfile({ isGuest: true });
    await communityCache.removeAll();
    return account;
  }

  setHistoryOwner(userId) {
    return updateAccount(() => ({ historyOwnerId: userId }));
  }

  syncProfile(backend) {
    return this.#syncMutex.runExclusive(async () => {
      const account = await this.readAccount();
      if (!account.user) return account;
      const syncedProfile = await reconcileProfiles(
        backend,
        account.user.id,
        account.syncedProfile,
      );
      if (!syncedProfile) await backend.auth.reloadUser();
      const changes = syncedProfile
        ? { syncedProfile, isDeletionStarted: false }
        : { isDeletionStarted: true };
      // The user may have signed out during the requests.
      return updateAccount(({ user }) => (user?.id === account.user.id ? changes : {}));
    });
  }

  async #storeUser(user, profileChanges) {
    await profileService.updateProfile({ ...profileChanges, isGuest: false });
    return updateAccount(({ historyOwnerId }) => ({
      ...SIGNED_OUT,
      user,
      historyOwnerId: historyOwnerId ?? user.id,
    }));
  }
}

export const accountService = new AccountService();
