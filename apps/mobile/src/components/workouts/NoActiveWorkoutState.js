import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';

import { Button, EmptyState, Screen } from '../ui';

/** Shown when a browser's history returns to a workout that has been saved or discarded. */
export function NoActiveWorkoutState() {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon={Timer}
        title="No workout in progress"
        message="Start your next one from Home."
      >
        <Button label="Go to Home" onPress={() => navigation.popTo('Tabs', { screen: 'Home' })} />
      </EmptyState>
    </Screen>
  );
}
