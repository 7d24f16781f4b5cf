import Pause from 'lucide-react-native/icons/pause';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';

import { formatCount, formatDuration } from '../../utils/format';

export const BLOCK_KINDS = {
  reps: { name: 'Reps', icon: Repeat, unitSuffix: '' },
  time: { name: 'Timed', icon: Timer, unitSuffix: ' s' },
  rest: { name: 'Rest', icon: Pause, unitSuffix: ' s' },
};

export function formatBlock({ kind, targetReps, seconds }) {
  if (kind === 'reps') return formatCount(targetReps, 'rep');
  return `${formatDuration(seconds)} ${BLOCK_KINDS[kind].name.toLowerCase()}`;
}
