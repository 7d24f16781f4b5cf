import groupBy from 'lodash/groupBy';
import List from 'lucide-react-native/icons/list';
import { useMemo } from 'react';
import { SectionList } from 'react-native';

import { spacing } from '../../config/theme';
import { selectDayRange, sumReps } from '../../domain/progress/activeDays';
import { formatDayAs, getMonthKey } from '../../domain/progress/calendarDay';
import { selectTrainingSessions } from '../../domain/sessions/session';
import { formatCount } from '../../utils/format';
import { Heading, Row, Text } from '../ui';
import { EmptyHistoryState } from './EmptyHistoryState';
import { SessionRow } from './SessionRow';

const CONTENT_STYLE = { flexGrow: 1, paddingBottom: spacing.xl };

const renderSession = ({ item }) => <SessionRow session={item} />;

const renderMonthHeader = ({ section: { data: sessions } }) => (
  <Row
    justifyContent="space-between"
    flexWrap="wrap"
    paddingTop="$md"
    paddingBottom="$sm"
    borderBottomWidth={1}
    borderColor="$border"
    backgroundColor="$canvas"
  >
    <Heading variant="label">{formatDayAs(sessions[0].day, 'MMMM yyyy')}</Heading>
    <Text variant="caption">{formatCount(sumReps(selectTrainingSessions(sessions)), 'rep')}</Text>
  </Row>
);

/** A virtualised list of `summaries` by month. A `period` limits it to that period. */
export function SessionList({ summaries, period }) {
  const sections = useMemo(() => {
    const sessions = period ? selectDayRange(summaries, period) : summaries;
    const sessionsByMonth = groupBy(sessions, ({ day }) => getMonthKey(day));
    return Object.entries(sessionsByMonth).map(([key, data]) => ({ key, data }));
  }, [summaries, period]);
  return (
    <SectionList
      sections={sections}
      renderItem={renderSession}
      renderSectionHeader={renderMonthHeader}
      ListEmptyComponent={
        <EmptyHistoryState icon={List} message="Every workout that you save is listed here." />
      }
      stickySectionHeadersEnabled
      showsVerticalScrollIndicator={false}
      initialNumToRender={15}
      windowSize={5}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
