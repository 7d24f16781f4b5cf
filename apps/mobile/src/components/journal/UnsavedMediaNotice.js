import { useToast } from '../../contexts/ToastContext';
import {
  useRetryUnsavedCaptures,
  useUnsavedCaptures,
} from '../../hooks/journal/useUnsavedCaptures';
import { Button, Notice } from '../ui';
import { formatMediaCounts } from './mediaText';

export function UnsavedMediaNotice() {
  const { data: captures = [] } = useUnsavedCaptures();
  const retryCaptures = useRetryUnsavedCaptures();
  const showToast = useToast();

  function handleRetry() {
    retryCaptures.mutate(undefined, {
      onError: () => showToast('Still not saved. Free more storage and try again.'),
    });
  }

  if (captures.length === 0) return null;
  return (
    <Notice
      isError
      message={`${formatMediaCounts(captures)} not saved yet. Free some storage and retry before you quit Upcurl.`}
      action={
        <Button
          label="Retry"
          variant="secondary"
          isCompact
          isLoading={retryCaptures.isPending}
          onPress={handleRetry}
        />
      }
    />
  );
}
