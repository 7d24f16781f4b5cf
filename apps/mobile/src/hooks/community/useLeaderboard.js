import { getPeriodKey } from '@upcurl/functions/shared/periods';
import { useMemo } from 'react';

import { queryKeys } from '../../config/queryKeys';
import { isEntryOnBoard, rankEntries } from '../../domain/community/boards';
import { useUserId } from './useAccount';
import { useCurrentMinute } from './useCurrentMinute';
import { useLiveQuery } from './useLiveQuery';

/** Adds the current period's key to `filters`, so that an open board follows a reset. */
function useBoard(filters) {
  const periodKey = getPeriodKey(filters.period, useCurrentMinute());
  return useMemo(() => ({ ...filters, periodKey }), [filters, periodKey]);
}

function useRankedRows(entriesQuery, board) {
  const userId = useUserId();
  const entries = entriesQuery.data?.items;
  const rows = useMemo(() => rankEntries(entries ?? [], board), [entries, board]);
  return { query: entriesQuery, rows, ownRow: rows.find((row) => row.userId === userId) ?? null };
}

/** Returns `{ query, rows, ownRow }`. `ownRow` is null if unranked, and undefined while loading. */
export function useWorldLeaderboard(filters) {
  const userId = useUserId();
  const board = useBoard(filters);
  const entriesQuery = useLiveQuery(
    queryKeys.community.worldBoard(userId, filters),
    (backend, observer) => backend.leaderboard.watchWorldEntries(board, observer),
    [board],
  );
  const { data: worldRank } = useLiveQuery(
    queryKeys.community.worldRank(userId, filters),
    (backend, observer) => backend.leaderboard.watchWorldRank(board, userId, observer),
    [board],
  );
  const leaderboard = useRankedRows(entriesQuery, board);
  if (leaderboard.ownRow) return leaderboard;

  const isOutdated = worldRank?.entry && !isEntryOnBoard(worldRank.entry, board);
  return { ...leaderboard, ownRow: isOutdated ? null : worldRank?.entry };
}

/** A group has at most 100 entries, so all are read, and country and level filter on the device. */
export function useGroupLeaderboard(filters, { id: groupId, memberIds }) {
  const userId = useUserId();
  const board = useBoard(filters);
  const entriesQuery = useLiveQuery(
    queryKeys.community.groupBoard(userId, groupId, [board.metric, board.period]),
    (backend, observer) => backend.leaderboard.watchMemberEntries(board, memberIds, observer),
    [board.periodKey, memberIds],
  );
  return useRankedRows(entriesQuery, board);
}
