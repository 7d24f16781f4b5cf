import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';

import { useBlockSecondTap } from '../../contexts/DoubleTapContext';
import { REST_EXTENSION_SEC } from '../../domain/workouts/workoutEngine';
import { Button, IconButton, Row } from '../ui';

const WIDE_STYLE = { flexGrow: 1, flexShrink: 1 };

const WideButton = (props) => <Button variant="secondary" style={WIDE_STYLE} {...props} />;
const RoundButton = (props) => <IconButton variant="secondary" size="$control" {...props} />;

export function CounterControls({ counter, onEnd }) {
  const blockSecondTap = useBlockSecondTap();
  const { view, isTapCounting, dispatchEvent, startCountdown } = counter;
  const { phase, setCount, hasProgress } = view;
  const canEndSet = phase === 'work' && setCount > 1;
  const canPause = phase === 'countdown' || phase === 'work' || phase === 'rest';
  // Pause and End give up their labels when the phase has controls of its own.
  const EdgeButton = canEndSet || phase === 'rest' ? RoundButton : WideButton;
  // The next phase has other controls in the same positions.
  const createPhaseHandler = (type) => () => {
    blockSecondTap();
    dispatchEvent({ type });
  };

  function handleStart() {
    blockSecondTap();
    startCountdown();
  }

  return (
    <Row minHeight="$control" gap="$sm">
      {phase === 'setup' && (
        <WideButton
          label={isTapCounting ? 'Start counting' : 'Start anyway'}
          icon={Play}
          variant={isTapCounting ? 'primary' : 'secondary'}
          onPress={handleStart}
        />
      )}
      {phase === 'paused' && (
        <WideButton
          label="Resume"
          icon={Play}
          variant="primary"
          onPress={createPhaseHandler('resume')}
        />
      )}
      {canPause && <EdgeButton label="Pause" icon={Pause} onPress={createPhaseHandler('pause')} />}
      {canEndSet && <WideButton label="End set" onPress={createPhaseHandler('endSet')} />}
      {phase === 'rest' && (
        <>
          <WideButton
            label={`+${REST_EXTENSION_SEC} s`}
            aria-label={`Add ${REST_EXTENSION_SEC} seconds of rest`}
            onPress={() => dispatchEvent({ type: 'extendRest' })}
          />
          <WideButton
            label="Skip"
            aria-label="Skip rest"
            onPress={createPhaseHandler('skipRest')}
          />
        </>
      )}
      {hasProgress && phase !== 'finished' && (
        <EdgeButton label="End" aria-label="End workout" icon={Flag} onPress={onEnd} />
      )}
    </Row>
  );
}
