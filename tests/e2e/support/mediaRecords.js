import { DAY_MS } from '@upcurl/functions/shared/periods';
import chunk from 'lodash/chunk';
import times from 'lodash/times';

import { toDay } from '../../../apps/mobile/src/domain/progress/calendarDay';
import { MEDIA_PAGE_PREFIX, MEDIA_PAGE_SIZE } from '../../../dev/media/mediaKeys';

const NEWEST_TIMESTAMP = Date.parse('2027-01-08T12:00:00');

function buildPhotoItem(index) {
  const createdAt = NEWEST_TIMESTAMP - index * DAY_MS;
  return {
    id: `photo-${index}`,
    sessionId: `session-${index}`,
    kind: 'photo',
    localUri: `photo-${index}.jpeg`,
    mimeType: 'image/jpeg',
    durationSec: null,
    createdAt,
    day: toDay(createdAt),
  };
}

/** The `records` that give the dev entry's MediaStore one photo a day, without their files. */
export function buildMediaRecords(photoCount) {
  const pages = chunk(times(photoCount, buildPhotoItem), MEDIA_PAGE_SIZE);
  return Object.fromEntries(pages.map((items, index) => [MEDIA_PAGE_PREFIX + index, items]));
}
