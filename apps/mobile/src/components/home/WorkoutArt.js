import { selectWorkBlocks } from '../../domain/workouts/describeWorkout';
import { isMaxTest } from '../../domain/workouts/workout';
import { MinuteDial } from '../assessment/MinuteDial';
import { MiniBars } from './MiniBars';

/** A planned workout's sets as bars, or the dial for a test. */
export function WorkoutArt({ workout, height, color = '$fillStrong' }) {
  if (isMaxTest(workout)) return <MinuteDial size={height} />;
  const targets = selectWorkBlocks(workout.blocks).map(({ targetReps }) => targetReps);
  return (
    <MiniBars
      height={height}
      summary={`Reps in each set: ${targets.join(', ')}`}
      bars={targets.map((value) => ({ value, label: value, color, isCurrent: true }))}
    />
  );
}
