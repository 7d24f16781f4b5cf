import Square from 'lucide-react-native/icons/square';
import Video from 'lucide-react-native/icons/video';
import { useEffect, useState } from 'react';

import { colors } from '../../config/theme';
import { useToast } from '../../contexts/ToastContext';
import { useIsJournalAvailable } from '../../hooks/journal/useJournalService';
import { useRecordClip } from '../../hooks/journal/useRecordClip';
import { usePremium } from '../../hooks/premium/usePremium';
import { formatDuration } from '../../utils/format';
import { IconButton, Text, Touchable } from '../ui';
import { JOURNAL_UNAVAILABLE_MESSAGE } from './mediaText';

const CLOCK_INTERVAL_MS = 250;
const STOP_SURFACE = {
  alignItems: 'center',
  gap: '$xxs',
  width: '$control',
  height: '$control',
  borderRadius: '$round',
  backgroundColor: '$error',
};

function StopClipButton({ startedAt, onPress }) {
  const [elapsedSec, setElapsedSec] = useState(0);

  useEffect(() => {
    const updateClock = () => setElapsedSec(Math.floor((Date.now() - startedAt) / 1000));
    const intervalId = setInterval(updateClock, CLOCK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [startedAt]);

  return (
    <Touchable label="Stop recording" surface={STOP_SURFACE} onPress={onPress}>
      <Square size={14} color={colors.textInverse} fill={colors.textInverse} />
      <Text variant="caption" fontFamily="$bold" color="$textInverse" maxFontSizeMultiplier={1.2}>
        {formatDuration(elapsedSec)}
      </Text>
    </Touchable>
  );
}

/** The Counter's recording control. It calls `onOpenPaywall` just before it opens the paywall. */
export function RecordClipButton({ cameraRef, sessionId, disabled, onOpenPaywall }) {
  const isJournalAvailable = useIsJournalAvailable();
  const { isLoading: isPremiumLoading, canUse, openPaywall } = usePremium();
  const { startedAt, isPending, startClip, stopClip } = useRecordClip(cameraRef, sessionId);
  const showToast = useToast();

  function handleRecord() {
    if (!isJournalAvailable) {
      showToast(JOURNAL_UNAVAILABLE_MESSAGE);
    } else if (canUse('video')) {
      startClip();
    } else {
      onOpenPaywall();
      openPaywall('video');
    }
  }

  if (startedAt !== null) return <StopClipButton startedAt={startedAt} onPress={stopClip} />;
  return (
    <IconButton
      label="Record clip"
      icon={Video}
      variant="secondary"
      size="$control"
      disabled={disabled || isPending || isPremiumLoading}
      onPress={handleRecord}
    />
  );
}
