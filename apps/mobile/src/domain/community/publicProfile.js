import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';

import { profileSchema } from '../profile/profile';

export const publicProfileSchema = profileSchema.pick({
  displayName: true,
  country: true,
  level: true,
  socialLinks: true,
});

export const toPublicProfile = (profile) => pick(profile, Object.keys(publicProfileSchema.shape));

const getChangedFields = (previous, next) =>
  pickBy(toPublicProfile(next), (value, field) => !isEqual(value, previous[field]));

/**
 * A three-way merge of the phone's and the account's profile. `synced` is what they last agreed
 * on. It is null after a sign-in, when the account's fields replace the phone's defaults.
 */
export function mergeProfiles({ local, remote, synced }) {
  const merged = { ...toPublicProfile(remote), ...getChangedFields(synced ?? local, local) };
  return {
    merged,
    localChanges: getChangedFields(local, merged),
    remoteChanges: getChangedFields(remote, merged),
  };
}
