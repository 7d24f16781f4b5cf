import { getPeriodEnd } from '@upcurl/functions/shared/periods';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';

import { useToday } from '../../../hooks/app/useToday';
import { useUserId } from '../../../hooks/community/useAccount';
import { useBoardFilters } from '../../../hooks/community/useBoardFilters';
import { useCurrentMinute } from '../../../hooks/community/useCurrentMinute';
import { useGroupLeaderboard, useWorldLeaderboard } from '../../../hooks/community/useLeaderboard';
import { formatTimestamp } from '../../../utils/formatTimestamp';
import { Column, EmptyState, Text } from '../../ui';
import { LiveList } from '../LiveList';
import { BoardFilters } from './BoardFilters';
import { BoardRow } from './BoardRow';
import { FilterSheets } from './FilterSheets';
import { OwnRankCard } from './OwnRankCard';

/** Periods end at midnight UTC, which is shown in the phone's time zone. */
function ResetTime({ period }) {
  const today = useToday();
  const endMs = getPeriodEnd(period, useCurrentMinute());
  return (
    <Text variant="label" marginBottom="$sm">
      {period === 'all' ? 'Never resets' : `Resets ${formatTimestamp(endMs, today)}`}
    </Text>
  );
}

function Leaderboard({ query, rows, ownRow, groupId, filters }) {
  const userId = useUserId();
  const [openSheetTitle, setOpenSheetTitle] = useState(null);
  return (
    <Column flex={1} gap="$sm">
      <LiveList
        query={query}
        data={rows}
        renderItem={({ item }) => (
          <BoardRow {...item} isOwn={item.userId === userId} groupId={groupId} />
        )}
        bottomPadding={0}
        errorMessage="The leaderboard couldn’t be loaded."
        empty={
          <EmptyState
            icon={Trophy}
            title="No results yet"
            message="First place is there for the taking."
          />
        }
        ListHeaderComponent={
          <Column>
            <BoardFilters onOpenSheet={setOpenSheetTitle} />
            <ResetTime period={filters.period} />
          </Column>
        }
      />
      {query.data && ownRow !== undefined && <OwnRankCard row={ownRow} filters={filters} />}
      <FilterSheets openTitle={openSheetTitle} onClose={() => setOpenSheetTitle(null)} />
    </Column>
  );
}

export function WorldLeaderboard() {
  const { filters } = useBoardFilters();
  const leaderboard = useWorldLeaderboard(filters);
  return <Leaderboard {...leaderboard} filters={filters} />;
}

export function GroupLeaderboard({ group }) {
  const { filters } = useBoardFilters();
  const leaderboard = useGroupLeaderboard(filters, group);
  return <Leaderboard {...leaderboard} filters={filters} groupId={group.id} />;
}
