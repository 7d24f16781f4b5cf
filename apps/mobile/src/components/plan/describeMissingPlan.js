import { formatCount } from '../../utils/format';

/** Returns the invitation to get a plan. `pendingTest` is an unanswered assessment session, or null. */
export function describeMissingPlan(pendingTest) {
  if (!pendingTest) {
    return {
      title: 'Get your plan',
      message: 'A 60-second test sizes every workout to you.',
      actionLabel: 'Take the assessment',
    };
  }
  return {
    title: 'One question left',
    message: `Your test of ${formatCount(pendingTest.totalReps, 'rep')} is saved. Choose your level to finish.`,
    actionLabel: 'Choose your level',
  };
}
