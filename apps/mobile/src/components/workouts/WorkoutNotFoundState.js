import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';

import { Button, EmptyState } from '../ui';

export function WorkoutNotFoundState() {
  const navigation = useNavigation();
  return (
    <EmptyState icon={SearchX} title="Workout not found" message="It may have been deleted.">
      <Button label="Go back" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
