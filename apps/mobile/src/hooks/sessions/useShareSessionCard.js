import { useMutation } from '@tanstack/react-query';

import { sharingService } from '../../services/sharing/sharingService';

/** A mutation that shares an image of the view at `cardRef`. */
export const useShareSessionCard = (cardRef, session) =>
  useMutation({
    mutationFn: () =>
      sharingService.shareViewImage({ viewRef: cardRef, fileName: `upcurl-${session.day}.png` }),
  });
