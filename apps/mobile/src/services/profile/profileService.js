import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { isCountryCode } from '../../domain/profile/countries';
import { createProfile, profileSchema } from '../../domain/profile/profile';
import { recordStore } from '../storage/recordStore';

const PROFILE_KEY = 'profile';
const DEFAULT_COUNTRY = 'US';

function createLocalProfile() {
  // A locale may have no region ("en") or one that is no country ("es-419").
  const localeCountry = getLocales()
    .map(({ regionCode }) => regionCode)
    .find(isCountryCode);
  return createProfile({
    id: randomUUID(),
    country: localeCountry ?? DEFAULT_COUNTRY,
    createdAt: Date.now(),
  });
}

class ProfileService {
  /** Creates the profile on the first call. */
  async readProfile() {
    return (await recordStore.read(PROFILE_KEY, profileSchema)) ?? this.updateProfile({});
  }

  updateProfile(changes) {
    return recordStore.update(PROFILE_KEY, profileSchema, (profile) => ({
      ...(profile ?? createLocalProfile()),
      ...changes,
    }));
  }
}

export const profileService = new ProfileService();
