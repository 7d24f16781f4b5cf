import WifiOff from 'lucide-react-native/icons/wifi-off';

import { spacing } from '../../config/theme';
import { UPLOAD_REFUSED_MESSAGE } from '../../domain/community/errorMessages';
import { useAccount } from '../../hooks/community/useAccount';
import { useIsOffline, useReconnect } from '../../hooks/community/useConnection';
import { useDismissRefusals, useUploadQueue } from '../../hooks/community/useUploadQueue';
import { formatCount } from '../../utils/format';
import { Button, Column, Notice, QueryBoundary } from '../ui';

// The margin lets a 44-point target fit into a one-line strip.
const NoticeButton = (buttonProps) => (
  <Column margin={-spacing.md} marginLeft={0}>
    <Button variant="plain" isCompact {...buttonProps} />
  </Column>
);

export function OfflineBanner() {
  const isOffline = useIsOffline();
  const reconnect = useReconnect();
  const pendingCount = useUploadQueue().data?.pendingSessions.length;
  if (!isOffline) return null;

  const detail = pendingCount
    ? `${formatCount(pendingCount, 'workout')} waiting to upload.`
    : 'Showing saved data.';
  return (
    <Notice
      icon={WifiOff}
      message={`You’re offline. ${detail}`}
      action={<NoticeButton label="Retry" onPress={() => reconnect()} />}
    />
  );
}

export function UploadNotice() {
  const { isDeletionStarted } = useAccount().data;
  const queueQuery = useUploadQueue();
  const dismissRefusals = useDismissRefusals();

  if (isDeletionStarted) {
    return (
      <Notice isError message="This account is partly deleted. Finish deleting it in Settings." />
    );
  }
  return (
    <QueryBoundary
      queries={[queueQuery]}
      errorMessage="Your waiting results couldn’t be read."
      loading={null}
    >
      {({ refusalCount }) =>
        refusalCount > 0 && (
          <Notice
            isError
            message={UPLOAD_REFUSED_MESSAGE}
            action={<NoticeButton label="OK" onPress={() => dismissRefusals.mutate()} />}
          />
        )
      }
    </QueryBoundary>
  );
}
