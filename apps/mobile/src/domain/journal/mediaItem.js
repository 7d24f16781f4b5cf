import { z } from 'zod';

import { idSchema } from '../workouts/workout';

export const MAX_CLIP_SECONDS = 60;

export const MEDIA_KIND_NAMES = { photo: 'Photo', video: 'Clip' };

export const mediaItemSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  kind: z.enum(Object.keys(MEDIA_KIND_NAMES)),
  // Relative to the store's root directory, which moves when iOS updates the app.
  localUri: z.string().min(1),
  mimeType: z.string().min(1),
  // Null for a photo.
  durationSec: z.int().nonnegative().nullable(),
  createdAt: z.int().nonnegative(),
  // The local calendar day of `createdAt`, fixed when the item is saved.
  day: z.iso.date(),
});

/** Returns "webm" for "video/webm;codecs=vp8". */
export function getFileExtension(mimeType) {
  const [, subtype] = mimeType.split(/[/;]/);
  return subtype === 'quicktime' ? 'mov' : subtype;
}
