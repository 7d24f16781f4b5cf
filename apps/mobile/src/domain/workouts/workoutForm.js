import partition from 'lodash/partition';
import uniqueId from 'lodash/uniqueId';
import { z } from 'zod';

import { BLOCK_AMOUNTS, workoutContentSchema } from './customWorkout';
import { WORKOUT_NAME_MAX_LENGTH } from './workout';

const COPY_SUFFIX = ' copy';

// A form block holds its amount as typed, and a `key` that survives reordering.
const createFormBlock = (kind, amount) => ({
  key: uniqueId('block'),
  kind,
  amountText: String(amount),
});

const toBlock = ({ kind, amountText }) => ({
  kind,
  [BLOCK_AMOUNTS[kind].field]: Number(amountText),
});

/** Parses the creator's form values into `{ name, blocks }`. */
export const workoutFormSchema = z.preprocess(
  ({ name, blocks }) => ({ name, blocks: blocks.map(toBlock) }),
  workoutContentSchema,
);

/** Returns the blocks of `formBlocks`, or undefined while they are invalid. */
export function parseFormBlocks(formBlocks) {
  return workoutContentSchema.shape.blocks.safeParse(formBlocks.map(toBlock)).data;
}

export function toWorkoutFormValues({ name, blocks }) {
  return {
    name,
    blocks: blocks.map((block) =>
      createFormBlock(block.kind, block[BLOCK_AMOUNTS[block.kind].field]),
    ),
  };
}

/** The new block repeats the amount of the last block of its kind. */
export function appendFormBlock(formBlocks, kind) {
  const lastAmountText = formBlocks.findLast((block) => block.kind === kind)?.amountText;
  return [...formBlocks, createFormBlock(kind, lastAmountText || BLOCK_AMOUNTS[kind].initial)];
}

export function moveFormBlock(formBlocks, key, toIndex) {
  const [movedBlocks, otherBlocks] = partition(formBlocks, { key });
  return [...otherBlocks.slice(0, toIndex), ...movedBlocks, ...otherBlocks.slice(toIndex)];
}

export function getCopyName(name) {
  const codePoints = [...name].slice(0, WORKOUT_NAME_MAX_LENGTH - COPY_SUFFIX.length);
  return codePoints.join('').trimEnd() + COPY_SUFFIX;
}
