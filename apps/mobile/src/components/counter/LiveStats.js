import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';

import { spacing } from '../../config/theme';
import { formatDuration } from '../../utils/format';
import { Card, Row, Text } from '../ui';
import { Digits } from './Digits';

// A time needs more room than a count.
const TIME_WEIGHT = 1.4;

function getTimeStat({ phase, timerSec, elapsedSec }) {
  // In a rest the readout shows the timer.
  const showsTimer = timerSec !== null && phase !== 'rest';
  return {
    label: showsTimer ? 'Time left' : 'Time',
    text: formatDuration(showsTimer ? timerSec : elapsedSec),
    weight: TIME_WEIGHT,
  };
}

function getGoalStat({ phase, workBlock }, bestComparison) {
  if (bestComparison) {
    const { lead } = bestComparison;
    const text = lead < 0 ? `−${-lead}` : `+${lead}`;
    return {
      label: 'Vs best',
      text,
      color: lead < 0 ? '$warning' : '$success',
      weight: 1,
    };
  }
  if (!workBlock?.targetReps) return null;
  return {
    label: phase === 'rest' ? 'Next' : 'Target',
    text: String(workBlock.targetReps),
    weight: 1,
  };
}

/** The timer, the target or the lead over the personal best, and the pace. */
export function LiveStats({ view, bestComparison, layout }) {
  const stats = compact([
    getTimeStat(view),
    getGoalStat(view, bestComparison),
    { label: 'Reps/min', text: String(view.paceRpm), weight: 1 },
  ]);
  const unitWidth = (layout.panelWidth - (stats.length - 1) * spacing.sm) / sumBy(stats, 'weight');
  return (
    <Row alignItems="stretch" gap="$sm">
      {stats.map(({ label, text, color = '$text', weight }) => (
        <Card
          key={label}
          role="group"
          aria-label={label}
          flex={weight}
          alignItems="center"
          justifyContent="space-between"
          gap={0}
          paddingHorizontal={0}
          paddingVertical="$sm"
        >
          <Text variant="label" letterSpacing={0.6} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
          <Digits
            text={text}
            color={color}
            maxFontSize={layout.tileFontSize}
            maxWidth={unitWidth * weight - spacing.sm}
          />
        </Card>
      ))}
    </Row>
  );
}
