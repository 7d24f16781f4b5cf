import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../config/queryKeys';
import { createClipThumbnail } from '../../services/media/clipThumbnail';
import { useJournalService } from './useJournalService';

// A thumbnail is a decoded bitmap, so it is released soon after its tile scrolls away.
const THUMBNAIL_GC_TIME_MS = 20_000;

/** The URI of an item's file. The data is null when the file is missing. */
export function useMediaUri(item) {
  const journalService = useJournalService();
  return useQuery({
    queryKey: queryKeys.journal.uri(item.id),
    queryFn: () => journalService.getUri(item.id),
  });
}

/** An expo-image source for an item's tile. The data is null when the file is missing. */
export function useMediaThumbnail(item) {
  const journalService = useJournalService();
  return useQuery({
    queryKey: queryKeys.journal.thumbnail(item.id),
    queryFn: async ({ signal }) => {
      const uri = await journalService.getUri(item.id);
      if (uri === null) return null;
      return item.kind === 'video' ? createClipThumbnail(uri, item.durationSec, signal) : { uri };
    },
    gcTime: THUMBNAIL_GC_TIME_MS,
  });
}
