import { pluralizeNoun } from '../../utils/format';
import { Column, Heading, HeroCard, Text } from '../ui';
import { MinuteDial } from './MinuteDial';

const DIAL_SIZE = 104;

function getMessage({ totalReps, completed }) {
  if (totalReps === 0) return 'Your plan starts with single reps. Use your arms to help you up.';
  if (!completed)
    return 'You stopped before the minute was up. You can retake the test in Settings.';
  return 'Your targets are sized from this minute, and grow as you do.';
}

export function TestResultCard({ session }) {
  const { totalReps } = session;
  return (
    <HeroCard flexDirection="row" alignItems="center" gap="$lg" padding="$lg">
      <MinuteDial size={DIAL_SIZE} value={totalReps} unit={pluralizeNoun(totalReps, 'rep')} />
      <Column flex={1} gap="$xs">
        <Heading>{totalReps === 0 ? 'It’s a start' : 'Your baseline'}</Heading>
        <Text variant="caption" color="$textSecondary">
          {getMessage(session)}
        </Text>
      </Column>
    </HeroCard>
  );
}
