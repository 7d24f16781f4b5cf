import { useMutation } from '@tanstack/react-query';

import { getFileExtension } from '../../domain/journal/mediaItem';
import { sharingService } from '../../services/sharing/sharingService';

/** A mutation that takes the item's URI. */
export function useShareMediaItem({ day, mimeType }) {
  const fileName = `upcurl-${day}.${getFileExtension(mimeType)}`;
  return useMutation({
    mutationFn: (uri) => sharingService.shareFile({ uri, mimeType, fileName }),
  });
}
