import { useMemo } from 'react';
import { useController } from 'react-hook-form';

import { appendFormBlock, moveFormBlock } from '../../domain/workouts/workoutForm';

/**
 * The form's `blocks` as one field, edited by block key. `useFieldArray` binds rows by index, which
 * the sortable list delivers one render late. A failed submit focuses the input that has `focusRef`.
 */
export function useBlocksField({ control, getValues, getFieldState, trigger }) {
  const {
    field: { value: blocks, onChange, ref: focusRef },
    fieldState: { error },
    formState: { isSubmitted },
  } = useController({ control, name: 'blocks' });

  const actions = useMemo(() => {
    const validateBlocks = () => trigger('blocks');

    function updateBlocks(getNextBlocks) {
      onChange(getNextBlocks(getValues('blocks')));
      // Errors are stored by index, so any change can outdate them.
      if (getFieldState('blocks').invalid) validateBlocks();
    }

    return {
      validateBlocks,
      addBlock: (kind) => updateBlocks((current) => appendFormBlock(current, kind)),
      moveBlock: (key, toIndex) => updateBlocks((current) => moveFormBlock(current, key, toIndex)),
      removeBlock: (key) => updateBlocks((current) => current.filter((block) => block.key !== key)),
      setAmountText: (key, amountText) =>
        updateBlocks((current) =>
          current.map((block) => (block.key === key ? { ...block, amountText } : block)),
        ),
    };
  }, [onChange, getValues, getFieldState, trigger]);

  // A list that is still being built is incomplete, not invalid.
  const listErrorMessage = isSubmitted ? error?.message : undefined;

  return { blocks, blockErrors: error, listErrorMessage, actions, focusRef };
}
