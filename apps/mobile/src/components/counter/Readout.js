import { formatDuration } from '../../utils/format';
import { Column, Heading } from '../ui';
import { DIGIT_HEIGHT_RATIO, Digits } from './Digits';

const CAPTION_SIZE_SHARE = 0.58;

function describeSet({ setNumber, setCount, totalReps }, race) {
  if (race) return `Your best is ${race.bestReps}`;
  return setCount > 1 ? `Set ${setNumber} of ${setCount} · ${totalReps} total` : 'Reps';
}

// A pause between sets shows a count of 0, which must not look like lost reps.
const describePause = ({ setReps, totalReps }) =>
  totalReps > setReps ? `Paused · ${totalReps} total` : 'Paused';

function getReadout(view, race) {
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
      if (race?.isNewBest) return { ...count, caption: 'New best!', color: '$warning' };
      return { ...count, caption: describeSet(view, race), color: '$text' };
  }
}

/** The one figure that has to be read from the mat. */
export function Readout({ view, race, layout }) {
  const { name, caption, text, color } = getReadout(view, race);
  const captionSize = Math.round(layout.tileFontSize * CAPTION_SIZE_SHARE);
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
