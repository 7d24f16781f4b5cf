import {
  countrySchema,
  displayNameSchema,
  levelSchema,
  socialLinksSchema,
} from '@upcurl/functions/shared/profile';
import { z } from 'zod';

export const DEFAULT_DISPLAY_NAME = 'Athlete';

export const LEVEL_NAMES = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export const profileSchema = z.object({
  id: z.uuid(),
  displayName: displayNameSchema,
  country: countrySchema,
  level: levelSchema,
  socialLinks: socialLinksSchema,
  isGuest: z.boolean(),
  createdAt: z.int(),
});

export const settingsSchema = z.object({
  hasOnboarded: z.boolean(),
  isVoiceEnabled: z.boolean(),
  // 'extra' is the entry's extraVideoSource.
  cameraId: z.enum(['front', 'back', 'extra']),
});

export const DEFAULT_SETTINGS = { hasOnboarded: false, isVoiceEnabled: true, cameraId: 'front' };

export function createProfile({ id, country, createdAt }) {
  return {
    id,
    displayName: DEFAULT_DISPLAY_NAME,
    country,
    level: 'beginner',
    socialLinks: [],
    isGuest: true,
    createdAt,
  };
}
