import SwitchCamera from 'lucide-react-native/icons/switch-camera';

import { Column, IconButton, ProgressBar, ScreenHeader } from '../ui';

export function CounterHeader({ title, progress, onSwitchCamera }) {
  return (
    <Column>
      <ScreenHeader
        title={title}
        maxWidth="100%"
        right={<IconButton label="Switch camera" icon={SwitchCamera} onPress={onSwitchCamera} />}
      />
      {progress !== null && (
        <Column paddingHorizontal="$md">
          <ProgressBar label="Workout progress" progress={progress} />
        </Column>
      )}
    </Column>
  );
}
