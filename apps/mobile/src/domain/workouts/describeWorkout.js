import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';

import { formatCount, formatRoundedDuration } from '../../utils/format';

const ESTIMATED_SECONDS_PER_REP = 2;
const MAX_LISTED_SETS = 6;

export const selectWorkBlocks = (blocks) => blocks.filter(({ kind }) => kind !== 'rest');

const isOpenEnded = ({ seconds, targetReps }) => seconds === undefined && targetReps === undefined;

const estimateBlockSeconds = ({ seconds, targetReps }) =>
  seconds ?? targetReps * ESTIMATED_SECONDS_PER_REP;

function formatTimedSets({ seconds, targetReps }, setCount) {
  const reps = targetReps === undefined ? 'Max reps' : formatCount(targetReps, 'rep');
  const setText = `${reps} in ${seconds} s`;
  return setCount === 1 ? setText : `${setCount} × ${setText.toLowerCase()}`;
}

function formatSets(workBlocks) {
  const [firstBlock] = workBlocks;
  if (workBlocks.some(isOpenEnded)) return 'No target';
  if (firstBlock?.kind === 'time' && workBlocks.every((block) => isEqual(block, firstBlock))) {
    return formatTimedSets(firstBlock, workBlocks.length);
  }
  const hasOnlyRepSets = firstBlock && workBlocks.every(({ kind }) => kind === 'reps');
  if (!hasOnlyRepSets || workBlocks.length > MAX_LISTED_SETS) {
    return formatCount(workBlocks.length, 'set');
  }
  if (workBlocks.length === 1) return formatCount(firstBlock.targetReps, 'rep');
  return `${workBlocks.map(({ targetReps }) => targetReps).join('-')} reps`;
}

/**
 * Describes anything with `blocks`. `estimatedSec` is null for an open-ended workout, and `text` joins
 * `setsText` and `lengthText`, as in "20-15-10-5 reps · 5 min".
 */
export function describeWorkout({ blocks }) {
  const workBlocks = selectWorkBlocks(blocks);
  const estimatedSec = blocks.some(isOpenEnded) ? null : sumBy(blocks, estimateBlockSeconds);
  const setsText = formatSets(workBlocks);
  const lengthText = estimatedSec === null ? 'Untimed' : formatRoundedDuration(estimatedSec);
  const isSingleTimedSet = blocks.length === 1 && blocks[0].kind === 'time';
  return {
    setCount: workBlocks.length,
    totalTargetReps: sumBy(workBlocks, ({ targetReps = 0 }) => targetReps),
    estimatedSec,
    setsText,
    lengthText,
    text: isSingleTimedSet ? setsText : `${setsText} · ${lengthText}`,
  };
}
