import { z } from 'zod';

export const LEVELS = ['beginner', 'intermediate', 'advanced'];
export const SOCIAL_PLATFORMS = ['instagram', 'tiktok', 'youtube', 'x', 'strava'];
export const DISPLAY_NAME_MIN_LENGTH = 3;
export const DISPLAY_NAME_MAX_LENGTH = 24;
export const SOCIAL_HANDLE_MAX_LENGTH = 30;

export const displayNameSchema = z
  .string()
  .trim()
  .min(DISPLAY_NAME_MIN_LENGTH, `Use at least ${DISPLAY_NAME_MIN_LENGTH} characters.`)
  .max(DISPLAY_NAME_MAX_LENGTH, `Use at most ${DISPLAY_NAME_MAX_LENGTH} characters.`);

export const countrySchema = z.string().regex(/^[A-Z]{2}$/, 'Choose a country.');

export const levelSchema = z.enum(LEVELS);

export const socialHandleSchema = z
  .string()
  .max(SOCIAL_HANDLE_MAX_LENGTH, `Use at most ${SOCIAL_HANDLE_MAX_LENGTH} characters.`)
  .regex(/^\w[\w.-]*$/, 'Use only letters, digits, dots, dashes and underscores.');

export const socialLinksSchema = z
  .array(z.object({ platform: z.enum(SOCIAL_PLATFORMS), handle: socialHandleSchema }))
  .max(SOCIAL_PLATFORMS.length);
