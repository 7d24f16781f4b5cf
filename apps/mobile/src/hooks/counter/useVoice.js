import { useCallback, useEffect } from 'react';

import { voiceService } from '../../services/voice/voiceService';

/** Returns `speakCue(cue)`, which returns whether the cue will be heard. */
export function useVoice(isEnabled) {
  useEffect(() => {
    if (isEnabled) voiceService.prepareVoice();
  }, [isEnabled]);

  return useCallback((cue) => isEnabled && voiceService.speakCue(cue), [isEnabled]);
}
