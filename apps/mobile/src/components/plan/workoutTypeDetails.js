import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ChartNoAxesColumnDecreasing from 'lucide-react-native/icons/chart-no-axes-column-decreasing';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';

export const WORKOUT_TYPE_DETAILS = {
  descending: { icon: ChartNoAxesColumnDecreasing, hint: 'Each set gets shorter' },
  emom: { icon: AlarmClock, hint: 'Every minute, on the minute' },
  tabata: { icon: Zap, hint: 'Fast bursts, 10 s of rest' },
  maxtest: { icon: Timer, hint: 'All out, against your best' },
  free: { icon: InfinityIcon, hint: 'Go as long as you like' },
};
