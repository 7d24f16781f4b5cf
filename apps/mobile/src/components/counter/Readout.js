import { formatDuration } from '../../utils/format';
import { Column, Heading } from '../ui';
import { Digits } from './Digits';

const CAPTION_HEIGHT = 24;

function describeSet({ setNumber, setCount, totalReps }) {
  return setCount > 1 ? `Set ${setNumber} of ${setCount} · ${totalReps} total` : 'Reps';
}

function getReadout(view, isNewBest) {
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
      return { ...count, caption: 'Paused', color: '$textMuted' };
    case 'finished':
      return { ...count, caption: 'Done', text: String(view.totalReps), color: '$text' };
    default:
      if (isNewBest) return { ...count, caption: 'New best!', color: '$warning' };
      return { ...count, caption: describeSet(view), color: '$text' };
  }
}

/** The one figure that has to be read from the mat. */
export function Readout({ view, isNewBest, layout }) {
  const { name, caption, text, color } = getReadout(view, isNewBest);
  return (
    <Column flexGrow={1} height={layout.readoutHeight} justifyContent="center">
      <Heading color={color} textAlign="center" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {caption}
      </Heading>
      <Column role="group" aria-label={name}>
        <Digits
          text={text}
          color={color}
          maxFontSize={(layout.readoutHeight - CAPTION_HEIGHT) / 1.1}
          maxWidth={layout.panelWidth}
        />
      </Column>
    </Column>
  );
}
