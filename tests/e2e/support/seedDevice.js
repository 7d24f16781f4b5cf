import { randomUUID } from 'node:crypto';

import groupBy from 'lodash/groupBy';

import { createProfile, DEFAULT_SETTINGS } from '../../../apps/mobile/src/domain/profile/profile';
import { getMonthKey } from '../../../apps/mobile/src/domain/progress/calendarDay';
import { toSessionSummary } from '../../../apps/mobile/src/domain/sessions/session';
import {
  getMonthIndexKey,
  getSessionKey,
} from '../../../apps/mobile/src/services/sessions/sessionKeys';
import { encodeRecord, KEY_PREFIX } from '../../../apps/mobile/src/services/storage/recordFormat';
import { PREMIUM_RECORDS } from './billingRecords';

const BLANK_PATH = '/blank';

const encodeEntries = (records) =>
  Object.entries(records).map(([key, data]) => [KEY_PREFIX + key, encodeRecord(data)]);

/** Runs in the page. The database and store names are the defaults of idb-keyval. */
function writeBrowserStorage({ localEntries, indexedEntries }) {
  for (const [key, value] of localEntries) localStorage.setItem(key, value);
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('keyval-store');
    request.onupgradeneeded = () => request.result.createObjectStore('keyval');
    request.onerror = () => reject(request.error);
    request.onsuccess = () => {
      const transaction = request.result.transaction('keyval', 'readwrite');
      for (const [key, value] of indexedEntries) transaction.objectStore('keyval').put(value, key);
      transaction.oncomplete = () => resolve();
      transaction.onerror = () => reject(transaction.error);
    };
  });
}

/** Stores the data of a user who has finished onboarding. `records` maps record keys to their data. */
export async function seedDevice(
  page,
  { profile, settings, sessions = [], isPremium = false, records } = {},
) {
  const monthIndexes = groupBy(sessions.map(toSessionSummary), ({ day }) =>
    getMonthIndexKey(getMonthKey(day)),
  );
  const sessionRecords = Object.fromEntries(
    sessions.map((session) => [getSessionKey(session), session]),
  );

  await page.route(
    `**${BLANK_PATH}`,
    (route) => route.fulfill({ contentType: 'text/html', body: '' }),
    { times: 1 },
  );
  await page.goto(BLANK_PATH);
  await page.evaluate(writeBrowserStorage, {
    localEntries: encodeEntries({
      profile: {
        ...createProfile({ id: randomUUID(), country: 'US', createdAt: Date.now() }),
        ...profile,
      },
      settings: { ...DEFAULT_SETTINGS, hasOnboarded: true, ...settings },
      ...monthIndexes,
      ...(isPremium && PREMIUM_RECORDS),
      ...records,
    }),
    indexedEntries: encodeEntries(sessionRecords),
  });
}
