import countBy from 'lodash/countBy';

import { MEDIA_KIND_NAMES } from '../../domain/journal/mediaItem';
import { formatDayAs } from '../../domain/progress/calendarDay';
import { formatCount } from '../../utils/format';

export const JOURNAL_UNAVAILABLE_MESSAGE = 'This build of Upcurl can’t store photos or clips.';

export const getMediaNoun = (kind) => MEDIA_KIND_NAMES[kind].toLowerCase();

/** For example "Clip, 8 January 2027, 12 seconds". */
export function describeMediaItem({ kind, day, durationSec }) {
  const description = `${MEDIA_KIND_NAMES[kind]}, ${formatDayAs(day, 'd MMMM yyyy')}`;
  return kind === 'video' ? `${description}, ${formatCount(durationSec, 'second')}` : description;
}

/** For example "2 photos and 1 clip". */
export function formatMediaCounts(items) {
  const countsByKind = countBy(items, 'kind');
  return Object.keys(MEDIA_KIND_NAMES)
    .filter((kind) => kind in countsByKind)
    .map((kind) => formatCount(countsByKind[kind], getMediaNoun(kind)))
    .join(' and ');
}
