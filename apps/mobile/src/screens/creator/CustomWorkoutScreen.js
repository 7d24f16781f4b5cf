import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';

import { BlockList } from '../../components/creator/BlockList';
import { CustomWorkoutBoundary } from '../../components/creator/CustomWorkoutBoundary';
import {
  Button,
  Column,
  Heading,
  IconButton,
  Row,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useToast } from '../../contexts/ToastContext';
import { toWorkout } from '../../domain/workouts/customWorkout';
import { describeWorkout } from '../../domain/workouts/describeWorkout';
import { useDeleteCustomWorkout } from '../../hooks/creator/useCustomWorkouts';
import { useOpenCreator } from '../../hooks/creator/useOpenCreator';
import { usePremium } from '../../hooks/premium/usePremium';
import { useStartWorkout } from '../../hooks/workouts/useStartWorkout';

const TITLE = 'Your workout';
const ACTION_STYLE = { flexGrow: 1, flexBasis: '40%' };

export function CustomWorkoutScreen({ navigation, route }) {
  const { workoutId } = route.params;
  const { canUse, openPaywall } = usePremium();
  const deleteWorkout = useDeleteCustomWorkout();
  const startWorkout = useStartWorkout();
  const openCreator = useOpenCreator();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  async function handleDelete({ name }) {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${name}”?`,
      message: 'The times you did it stay in your history.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteWorkout.mutate(workoutId, {
      onSuccess: () => navigation.goBack(),
      onError: () => showToast('The workout couldn’t be deleted. Try again.'),
    });
  }

  const renderStartButton = (workout) =>
    canUse('creator') ? (
      <Button label="Start workout" icon={Play} onPress={() => startWorkout(toWorkout(workout))} />
    ) : (
      <Button label="Unlock with Premium" icon={Lock} onPress={() => openPaywall('creator')} />
    );

  return (
    <CustomWorkoutBoundary title={TITLE} workoutId={workoutId}>
      {(workout) => (
        <Screen
          title={TITLE}
          headerRight={
            <IconButton label="Delete workout" icon={Trash} onPress={() => handleDelete(workout)} />
          }
          footer={renderStartButton(workout)}
        >
          <Column gap="$xs">
            <Heading variant="title">{workout.name}</Heading>
            <Text color="$textSecondary">{describeWorkout(workout).text}</Text>
          </Column>
          <Row flexWrap="wrap" gap="$sm">
            <Button
              label="Edit"
              icon={Pencil}
              variant="secondary"
              isCompact
              style={ACTION_STYLE}
              onPress={() => openCreator({ editId: workoutId })}
            />
            <Button
              label="Duplicate"
              icon={Copy}
              variant="secondary"
              isCompact
              style={ACTION_STYLE}
              onPress={() => openCreator({ copyId: workoutId })}
            />
          </Row>
          <Section title="Blocks">
            <BlockList blocks={workout.blocks} />
          </Section>
        </Screen>
      )}
    </CustomWorkoutBoundary>
  );
}
