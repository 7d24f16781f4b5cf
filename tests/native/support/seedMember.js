import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { DAY_MS, getPeriodKey } from '@upcurl/functions/shared/periods';

import { queryKeys } from '../../../apps/mobile/src/config/queryKeys';
import { boardFiltersSchema } from '../../../apps/mobile/src/domain/community/boards';
import { accountService } from '../../../apps/mobile/src/services/community/accountService';
import { communityCache } from '../../../apps/mobile/src/services/community/communityCache';
import { devFirebase } from '../../../dev/emulators/devFirebase';

const USER = { id: 'ada', email: 'ada@example.com' };
const MATE_ID = 'ben';
const GROUP_ID = 'crew';
const DISPLAY_NAMES = { [USER.id]: 'Ada', [MATE_ID]: 'Ben' };

/** Stores the sign-in as Firebase Auth's React Native persistence does. */
function storeAuthUser() {
  const authUser = {
    uid: USER.id,
    email: USER.email,
    emailVerified: false,
    isAnonymous: false,
    stsTokenManager: {
      refreshToken: 'refresh',
      accessToken: 'access',
      expirationTime: Date.now() + DAY_MS,
    },
  };
  const storageKey = `firebase:authUser:${devFirebase.options.apiKey}:[DEFAULT]`;
  return AsyncStorage.setItem(storageKey, JSON.stringify(authUser));
}

function listCachedQueries() {
  const now = Date.now();
  const filters = boardFiltersSchema.parse({});
  const { metric, period } = filters;
  const memberIds = Object.keys(DISPLAY_NAMES);
  const socialLinks = [{ platform: 'instagram', handle: 'situps' }];
  const group = {
    id: GROUP_ID,
    name: 'Morning crew',
    ownerId: USER.id,
    inviteCode: 'ABCD2345',
    inviteExpiresAt: now + DAY_MS,
    memberIds,
    members: Object.fromEntries(
      memberIds.map((id) => [id, { displayName: DISPLAY_NAMES[id], socialLinks, joinedAt: now }]),
    ),
  };
  const entries = memberIds.map((userId, index) => ({
    id: userId,
    userId,
    displayName: DISPLAY_NAMES[userId],
    country: 'GB',
    level: 'beginner',
    periodKey: getPeriodKey(period, now),
    value: 30 + index,
  }));
  const message = { id: 'message', kind: 'text', senderId: MATE_ID, text: 'Hello', createdAt: now };
  const notification = {
    id: 'notification',
    kind: 'newMax',
    actorId: MATE_ID,
    value: 31,
    metric,
    period,
    createdAt: now,
  };
  const keys = queryKeys.community;
  return [
    [keys.groups(USER.id), [group]],
    [keys.worldBoard(USER.id, filters), entries],
    [keys.groupBoard(USER.id, GROUP_ID, [metric, period]), entries],
    [keys.messages(USER.id, GROUP_ID), [message]],
    [keys.notifications(USER.id), [notification]],
    [keys.unread(USER.id), [notification]],
  ];
}

/** Stores what a phone holds after Ada, who owns the group 'crew' with Ben in it, was last online. */
export async function seedMember() {
  await storeAuthUser();
  await accountService.signIn({ auth: { signIn: () => USER } });
  const queryClient = new QueryClient();
  for (const [queryKey, items] of listCachedQueries()) {
    queryClient.setQueryData(queryKey, { items });
    await communityCache.writeQuery(queryKey, queryClient);
  }
}
