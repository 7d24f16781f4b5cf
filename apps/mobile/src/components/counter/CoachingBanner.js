import { HINT_TEXTS, REFUSAL_TEXTS } from '../../domain/workouts/coachingText';
import { IDLE_WARNING_SEC } from '../../domain/workouts/cues';
import { IDLE_TIMEOUT_SEC } from '../../domain/workouts/workoutEngine';
import { Column, Text } from '../ui';

const FONT_SIZE_RATIO = 0.66;

function getMessage({ phase, refusalReason, hasIdleTimeout, remainingSec, setReps }, hint) {
  if (hint) return { text: HINT_TEXTS[hint], isUrgent: true };
  if (phase !== 'work') return null;
  if (refusalReason) return { text: REFUSAL_TEXTS[refusalReason], isUrgent: true };
  if (!hasIdleTimeout) return null;
  if (remainingSec <= IDLE_WARNING_SEC)
    return { text: `Set ends in ${remainingSec} s`, isUrgent: true };
  return setReps === 0 ? { text: `A set ends after ${IDLE_TIMEOUT_SEC} s without a rep` } : null;
}

/** What to change right now, on a dark panel over the top of its parent. */
export function CoachingBanner({ view, hint, layout }) {
  const message = getMessage(view, hint);
  if (!message) return null;
  const fontSize = Math.round(layout.tileFontSize * FONT_SIZE_RATIO);
  const textProps = message.isUrgent
    ? { fontFamily: '$bold', fontSize, lineHeight: Math.round(fontSize * 1.2), color: '$warning' }
    : { variant: 'caption', color: '$text' };
  return (
    <Column
      position="absolute"
      top="$sm"
      left="$sm"
      right="$sm"
      alignItems="center"
      pointerEvents="none"
    >
      <Column
        role="status"
        paddingHorizontal="$md"
        paddingVertical="$sm"
        borderRadius="$field"
        backgroundColor="$cameraPanel"
      >
        <Text textAlign="center" maxFontSizeMultiplier={1.2} {...textProps}>
          {message.text.replace('. ', '.\n')}
        </Text>
      </Column>
    </Column>
  );
}
