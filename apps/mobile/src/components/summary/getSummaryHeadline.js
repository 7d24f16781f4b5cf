/** Returns the Summary's headline. `newBests` is the result of `listNewBests`. */
export function getSummaryHeadline({ totalReps, completed, sets }, newBests) {
  // A streak grows with any workout, so it says nothing about this one's result.
  if (newBests.some(({ kind }) => kind !== 'streak')) return 'New personal best!';
  if (totalReps === 0) return 'No reps this time';
  if (!completed) return 'Every rep counts';
  const hasHitTargets = sets.every(({ reps, targetReps }) => targetReps && reps >= targetReps);
  return hasHitTargets ? 'Every target hit' : 'Nice work';
}
