import { useNavigation } from '@react-navigation/native';

import { Button, EmptyState } from '../ui';

export function EmptyHistoryState({ icon, message }) {
  const navigation = useNavigation();
  return (
    <EmptyState icon={icon} title="No workouts yet" message={message}>
      <Button label="Start a workout" onPress={() => navigation.navigate('WorkoutPicker')} />
    </EmptyState>
  );
}
