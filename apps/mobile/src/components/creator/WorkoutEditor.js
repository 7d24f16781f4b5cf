import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { spacing } from '../../config/theme';
import { WORKOUT_NAME_MAX_LENGTH } from '../../domain/workouts/workout';
import { toWorkoutFormValues, workoutFormSchema } from '../../domain/workouts/workoutForm';
import { useSaveCustomWorkout } from '../../hooks/creator/useCustomWorkouts';
import { FormScreen } from '../app/FormScreen';
import { FormTextField } from '../ui';
import { BlocksField } from './BlocksField';

// Extends into the gutters, so that a dragged block is not clipped.
const SCROLL_STYLE = { marginHorizontal: -spacing.gutter };
const SCROLL_CONTENT_STYLE = {
  gap: spacing.lg,
  paddingHorizontal: spacing.gutter,
  paddingBottom: spacing.lg,
};

/** Edits `initialContent` (`{ name, blocks }`), and saves it as `workoutId` or as a new workout. */
export function WorkoutEditor({ title, workoutId, initialContent }) {
  const saveWorkout = useSaveCustomWorkout(workoutId);
  const [defaultValues] = useState(() => toWorkoutFormValues(initialContent));
  const form = useForm({ defaultValues, resolver: zodResolver(workoutFormSchema) });
  const scrollRef = useAnimatedRef();
  const shouldScrollToEndRef = useRef(false);

  function handleBlockAdded() {
    shouldScrollToEndRef.current = true;
  }

  // A new block has a height only after its layout.
  function handleContentSizeChange() {
    if (shouldScrollToEndRef.current) scrollRef.current.scrollToEnd({ animated: false });
    shouldScrollToEndRef.current = false;
  }

  return (
    <FormScreen
      title={title}
      saveLabel="Save workout"
      form={form}
      saveMutation={saveWorkout}
      returnRouteName={workoutId ? undefined : 'WorkoutPicker'}
      scrolls={false}
    >
      <Animated.ScrollView
        ref={scrollRef}
        style={SCROLL_STYLE}
        contentContainerStyle={SCROLL_CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={handleContentSizeChange}
      >
        <FormTextField
          control={form.control}
          name="name"
          label="Workout name"
          placeholder="Morning ladder"
          hint={`Up to ${WORKOUT_NAME_MAX_LENGTH} characters.`}
          returnKeyType="done"
        />
        <BlocksField form={form} scrollRef={scrollRef} onBlockAdded={handleBlockAdded} />
      </Animated.ScrollView>
    </FormScreen>
  );
}
