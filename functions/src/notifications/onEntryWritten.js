import { onDocumentWritten } from 'firebase-functions/firestore';
import { COLLECTIONS } from '../shared/collections.js';
import { detectAchievement } from './achievement.js';
import { notifyMates } from './notifyMates.js';

export const onEntryWritten = onDocumentWritten(
  { document: `${COLLECTIONS.leaderboard}/{entryId}`, retry: true },
  async ({ data: { before, after } }) => {
    const achievement = detectAchievement(before.data(), after.data(), Date.now());
    if (achievement) await notifyMates(achievement);
  },
);
