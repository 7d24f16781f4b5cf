import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ChartNoAxesColumnDecreasing from 'lucide-react-native/icons/chart-no-axes-column-decreasing';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';

export const WORKOUT_TYPE_DETAILS = {
  descending: { icon: ChartNoAxesColumnDecreasing, hint: 'Biggest set first, with rest between' },
  emom: { icon: AlarmClock, hint: 'A set every minute, on the minute' },
  tabata: { icon: Zap, hint: '20 seconds on, 10 seconds off' },
  maxtest: { icon: Timer, hint: 'Go all out and race your best' },
  free: { icon: InfinityIcon, hint: 'Go as long as you like' },
};
