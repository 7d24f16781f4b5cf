import * as fc from 'fast-check';
import times from 'lodash/times';
import { describe, expect, test } from 'vitest';

import { BLOCK_AMOUNTS, MAX_BLOCKS, toWorkout, workoutContentSchema } from './customWorkout';
import { workoutSchema } from './workout';
import {
  appendFormBlock,
  getCopyName,
  moveFormBlock,
  toWorkoutFormValues,
  workoutFormSchema,
} from './workoutForm';

const REPS_BLOCK = { kind: 'reps', amountText: '10' };

const parseForm = (values) =>
  workoutFormSchema.safeParse({ name: 'Ladder', blocks: [REPS_BLOCK], ...values });

const blockArbitrary = fc.oneof(
  ...Object.entries(BLOCK_AMOUNTS).map(([kind, { field, min, max }]) =>
    fc.record({ kind: fc.constant(kind), [field]: fc.integer({ min, max }) }),
  ),
);
const contentArbitrary = fc
  .array(blockArbitrary, { maxLength: MAX_BLOCKS - 1, size: 'max' })
  .map((blocks) => ({ name: 'Ladder', blocks: [...blocks, { kind: 'reps', targetReps: 5 }] }));

describe('workoutFormSchema', () => {
  test.each(['12', ' 12 ', '012', '12.0'])('reads the amount %j as 12', (amountText) => {
    expect(parseForm({ blocks: [{ kind: 'reps', amountText }] }).data.blocks).toEqual([
      { kind: 'reps', targetReps: 12 },
    ]);
  });

  test.each(['', ' ', '0', '-3', '2.5', '2,5', '1000', 'ten', '1:30'])(
    'refuses the amount %j at its field',
    (amountText) => {
      const { error } = parseForm({ blocks: [REPS_BLOCK, { kind: 'reps', amountText }] });
      expect(error.issues).toMatchObject([
        { path: ['blocks', 1, 'targetReps'], message: 'Enter 1 to 999 whole reps.' },
      ]);
    },
  );

  test.each([
    ['a blank name', { name: '  ' }, 'Give the workout a name.'],
    ['a name of 41 characters', { name: 'a'.repeat(41) }, 'Use at most 40 characters.'],
    ['no blocks', { blocks: [] }, 'Add at least one reps or timed block.'],
    [
      'only rest',
      { blocks: [{ kind: 'rest', amountText: '30' }] },
      'Add at least one reps or timed block.',
    ],
    ['31 blocks', { blocks: times(31, () => REPS_BLOCK) }, 'A workout holds at most 30 blocks.'],
  ])('refuses %s', (_description, values, message) => {
    expect(parseForm(values).error.issues).toMatchObject([{ message }]);
  });

  test('returns an unedited workout unchanged', () => {
    fc.assert(
      fc.property(contentArbitrary, (content) => {
        expect(workoutFormSchema.parse(toWorkoutFormValues(content))).toEqual(content);
      }),
    );
  });
});

test('every custom workout converts to a valid workout', () => {
  fc.assert(
    fc.property(contentArbitrary, (content) => {
      const workout = toWorkout({ id: 'ladder', ...content });
      expect(workoutSchema.parse(workout)).toEqual({
        type: 'custom',
        workoutRefId: 'ladder',
        ...content,
      });
    }),
  );
});

test('moveFormBlock moves one block and keeps the order of the others', () => {
  fc.assert(
    fc.property(contentArbitrary, fc.nat(), fc.nat(), (content, fromSeed, toSeed) => {
      const { blocks } = toWorkoutFormValues(content);
      const [fromIndex, toIndex] = [fromSeed % blocks.length, toSeed % blocks.length];
      const expected = blocks.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, blocks[fromIndex]);
      expect(moveFormBlock(blocks, blocks[fromIndex].key, toIndex)).toEqual(expected);
    }),
  );
});

test('appendFormBlock repeats the last amount of the same kind', () => {
  const blocks = appendFormBlock([{ kind: 'rest', amountText: '45' }, REPS_BLOCK], 'rest');
  expect(blocks.at(-1)).toMatchObject({ kind: 'rest', amountText: '45' });
});

test.each(['a', '💪'])('the copy of the longest name of %s is a valid name', (character) => {
  const copyName = getCopyName(character.repeat(40));
  expect(workoutContentSchema.shape.name.parse(copyName)).toBe(`${character.repeat(35)} copy`);
});
