import { CustomWorkoutBoundary } from '../../components/creator/CustomWorkoutBoundary';
import { WorkoutEditor } from '../../components/creator/WorkoutEditor';
import { PremiumGate } from '../../components/premium/PremiumGate';
import { getCopyName } from '../../domain/workouts/workoutForm';

const EMPTY_CONTENT = { name: '', blocks: [] };

export function WorkoutCreatorScreen({ route }) {
  const { editId, copyId } = route.params ?? {};
  const sourceId = editId ?? copyId;
  const title = editId ? 'Edit workout' : 'New workout';

  const renderEditor = ({ name, blocks }) => (
    <WorkoutEditor
      title={title}
      workoutId={editId}
      initialContent={{ name: copyId ? getCopyName(name) : name, blocks }}
    />
  );

  return (
    <PremiumGate title={title} feature="creator">
      {sourceId ? (
        <CustomWorkoutBoundary title={title} workoutId={sourceId}>
          {renderEditor}
        </CustomWorkoutBoundary>
      ) : (
        renderEditor(EMPTY_CONTENT)
      )}
    </PremiumGate>
  );
}
