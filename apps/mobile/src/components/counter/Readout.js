import { formatDuration } from '../../utils/format';
import { Column, Heading } from '../ui';
import { DIGIT_HEIGHT_RATIO, Digits } from './Digits';

const CAPTION_SIZE_RATIO = 0.58;

function describeSet({ setNumber, setCount, totalReps }, bestComparison) {
  if (bestComparison) return `Your best is ${bestComparison.bestReps}`;
  return setCount > 1 ? `Set ${setNumber} of ${setCount} · ${totalReps} total` : 'Reps';
}

// A pause between sets shows a count of 0, which must not look like lost reps.
const describePause = ({ setReps, totalReps }) =>
  totalReps > setReps ? `Paused · ${totalReps} total` : 'Paused';

function getReadout(view, bestComparison) {
  const { phase, remainingSec, setReps } = view;
  const count = { name: 'Rep count', text: String(setReps) };
  switch (phase) {
    case 'countdown':
      return {
        name: 'Countdown',
        caption: 'Get ready',
        text: String(remainingSec),
        color: '$warning',
      };
    case 'rest':
      return {
        name: 'Rest left',
        caption: 'Rest',
        text: formatDuration(remainingSec),
        color: '$success',
      };
    case 'paused':
      return { ...count, caption: describePause(view), color: '$textMuted' };
    case 'finished':
      return { ...count, caption: 'Done', text: String(view.totalReps), color: '$text' };
    default:
      if (bestComparison?.isNewBest) return { ...count, caption: 'New best!', color: '$warning' };
      return { ...count, caption: describeSet(view, bestComparison), color: '$text' };
  }
}

/** The one figure that has to be read from the mat. */
export function Readout({ view, bestComparison, layout }) {
  const { name, caption, text, color } = getReadout(view, bestComparison);
  const captionSize = Math.round(layout.tileFontSize * CAPTION_SIZE_RATIO);
  const captionHeight = Math.round(captionSize * 1.4);
  return (
    <Column flexGrow={1} height={layout.readoutHeight} justifyContent="center">
      <Heading
        color={color}
        textAlign="center"
        fontSize={captionSize}
        lineHeight={captionHeight}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {caption}
      </Heading>
      <Column role="group" aria-label={name}>
        <Digits
          text={text}
          color={color}
          maxFontSize={(layout.readoutHeight - captionHeight) / DIGIT_HEIGHT_RATIO}
          maxWidth={layout.panelWidth}
        />
      </Column>
    </Column>
  );
}
