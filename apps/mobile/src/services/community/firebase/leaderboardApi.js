import { COLLECTIONS } from '@upcurl/functions/shared/collections';
import { getEntryId } from '@upcurl/functions/shared/leaderboard';
import {
  selectBoard,
  selectEntriesAbove,
  selectMemberEntries,
} from '@upcurl/functions/shared/queries';
import { serverTimestamp } from 'firebase/firestore/lite';
import isEqual from 'lodash/isEqual';

import { BOARD_PAGE_SIZE, isEntryOnBoard, MAX_EXACT_RANK } from '../../../domain/community/boards';
import { buildNextEntry } from '../../../domain/community/results';
import { getProfilePath } from './profileApi';

const getEntryPath = (userId, { metric, periodKey }) =>
  `${COLLECTIONS.leaderboard}/${getEntryId({ userId, metric, periodKey })}`;

/**
 * The rules also refuse a write that raced with a rename or with another phone. A refusal is
 * therefore final only when fresh reads produce `refusedEntry` again.
 */
async function uploadResult(rest, upload, refusedEntry) {
  const path = getEntryPath(upload.userId, upload.result);
  const entry = buildNextEntry({ ...upload, storedEntry: await rest.readDocument(path) });
  if (!entry) return true;
  if (isEqual(entry, refusedEntry)) return false;
  if (await rest.trySetDocument(path, { ...entry, updatedAt: serverTimestamp() })) return true;

  const profile = await rest.readDocument(getProfilePath(upload.userId));
  if (!profile) throw new Error(`User ${upload.userId} has no profile`);
  return uploadResult(rest, { ...upload, profile }, entry);
}

export const createLeaderboardApi = ({ live, rest }) => ({
  /** Takes `{ userId, installId, profile, result }`. Resolves with false if it is refused. */
  uploadResult: (upload) => uploadResult(rest, upload, null),

  watchWorldEntries: (board, observer) =>
    live.watchPages(selectBoard(board), BOARD_PAGE_SIZE, observer),

  watchMemberEntries: (board, memberIds, observer) =>
    live.watchQueries(selectMemberEntries(board, memberIds), observer),

  /** Reports `{ entry }`: the user's entry with its world rank, or null if it is not on `board`. */
  watchWorldRank(board, userId, { onData, onError }) {
    let latestEntry;
    async function reportRank(entry) {
      latestEntry = entry;
      if (!entry || !isEntryOnBoard(entry, board)) {
        onData({ entry: null });
        return;
      }
      const spec = selectEntriesAbove(board, entry.value);
      const rank = (await rest.countDocuments(spec, MAX_EXACT_RANK)) + 1;
      if (entry === latestEntry) onData({ entry: { ...entry, rank } });
    }
    // A query, not a document listener. The emulator can send a new entry to the board's listener
    // first, and the SDK then records it as deleted if a document listener still lacks it.
    return live.watchQueries(selectMemberEntries(board, [userId]), {
      onData: ({ items: [entry] }) => reportRank(entry).catch(onError),
      onError,
    });
  },
});
