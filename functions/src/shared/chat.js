import { z } from 'zod';

// firestore.rules repeats these values, and the rules tests hold the two equal.
export const MESSAGE_MAX_LENGTH = 500;
export const MAX_MESSAGES_PER_MINUTE = 30;
export const MAX_BLOCKED_USERS = 1000;
export const REPORT_REASONS = ['spam', 'harassment', 'inappropriate'];

export const messageTextSchema = z
  .string()
  .trim()
  .min(1, 'Write a message first.')
  .max(MESSAGE_MAX_LENGTH, `Use at most ${MESSAGE_MAX_LENGTH} characters.`);
