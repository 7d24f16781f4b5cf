import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey } from '@tanstack/react-query';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';
import { MAX_GROUP_MEMBERS } from '@upcurl/functions/shared/groups';
import { DAY_MS } from '@upcurl/functions/shared/periods';

import { KEY_PREFIX } from '../storage/recordFormat';

const CACHE_PREFIX = `${KEY_PREFIX}community:cache`;
const MAX_AGE_MS = 60 * DAY_MS;
// Enough for a full group's board. Longer lists are cut to this length.
const MAX_CACHED_ITEMS = MAX_GROUP_MEMBERS;

async function listCacheEntries() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(CACHE_PREFIX));
  return Promise.all(keys.map(async (key) => [key, await AsyncStorage.getItem(key)]));
}

function serializeQuery({ state: { data, dataUpdatedAt }, ...query }) {
  const isTooLong = data?.items?.length > MAX_CACHED_ITEMS;
  const cachedData = isTooLong
    ? { items: data.items.slice(0, MAX_CACHED_ITEMS), hasMore: true }
    : data;
  return JSON.stringify({ ...query, state: { data: cachedData, dataUpdatedAt } });
}

const persister = createQueryPersister({
  storage: { ...AsyncStorage, entries: listCacheEntries },
  prefix: CACHE_PREFIX,
  maxAge: MAX_AGE_MS,
  serialize: serializeQuery,
});

/** The device's copy of server data. On a phone, Firestore's own cache is in memory only. */
export const communityCache = {
  readQuery: (queryKey) => persister.retrieveQuery(hashKey(queryKey)),
  writeQuery: persister.persistQueryByKey,
  removeExpired: persister.persisterGc,
  removeAll: () => persister.removeQueries(),
};
