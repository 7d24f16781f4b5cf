import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useMemo, useRef } from 'react';

import { queryKeys } from '../../config/queryKeys';
import { useToast } from '../../contexts/ToastContext';
import { UPLOAD_REFUSED_MESSAGE } from '../../domain/community/errorMessages';
import { selectUnseenSessions } from '../../domain/community/uploadQueue';
import { accountService } from '../../services/community/accountService';
import { uploadService } from '../../services/community/uploadService';
import { useRecordMutation } from '../app/useRecordMutation';
import { useSessionSummaries } from '../sessions/useSessions';
import { useAccount, useUserId } from './useAccount';
import { useSyncTask } from './useSyncTask';

export function useUploadQueue() {
  const userId = useUserId();
  return useQuery({
    queryKey: queryKeys.community.uploads(userId),
    queryFn: () => uploadService.readQueue(userId),
  });
}

const useQueueMutation = (mutationFn) =>
  useRecordMutation(queryKeys.community.uploads(useUserId()), mutationFn);

export function useDismissRefusals() {
  const userId = useUserId();
  return useQueueMutation(() => uploadService.dismissRefusals(userId));
}

/** The rankable sessions that this account has neither queued nor declined. Null while loading. */
function useUnseenSessions() {
  const { data: queue } = useUploadQueue();
  // Deferred, so that the screens show a new session before it is queued.
  const sessions = useDeferredValue(useSessionSummaries().data);
  return useMemo(
    () => (queue && sessions ? selectUnseenSessions(queue, sessions) : null),
    [queue, sessions],
  );
}

const useIsHistoryOwner = () => useAccount().data.historyOwnerId === useUserId();

/** `isRequired` is true while the member must decide on workouts from before their sign-in. */
export function useHistoryConsent() {
  const userId = useUserId();
  const isHistoryOwner = useIsHistoryOwner();
  const unseenSessions = useUnseenSessions();
  const updateQueue = useQueueMutation((isAccepted) =>
    isAccepted
      ? uploadService.enqueueSessions(userId, unseenSessions)
      : uploadService.declineSessions(userId, unseenSessions),
  );
  const { mutate: submitAnswer, isError } = useRecordMutation(
    queryKeys.account,
    async ({ isAccepted }) => {
      await updateQueue.mutateAsync(isAccepted);
      return accountService.setHistoryOwner(userId);
    },
  );

  const isConsentUnneeded = !isHistoryOwner && unseenSessions?.length === 0;
  useEffect(() => {
    if (isConsentUnneeded) submitAnswer({ isAccepted: true });
  }, [isConsentUnneeded, submitAnswer]);

  return { isRequired: !isHistoryOwner && unseenSessions?.length > 0, submitAnswer, isError };
}

function useRefusalToast(refusalCount) {
  const showToast = useToast();
  const previousCountRef = useRef(refusalCount);
  useEffect(() => {
    if (refusalCount > previousCountRef.current) showToast(UPLOAD_REFUSED_MESSAGE);
    previousCountRef.current = refusalCount;
  }, [refusalCount, showToast]);
}

/** Queues each new session and uploads the queue. */
export function useUploadSync() {
  const queryClient = useQueryClient();
  const userId = useUserId();
  const { syncedProfile, isDeletionStarted } = useAccount().data;
  const { data: queue } = useUploadQueue();
  const isHistoryOwner = useIsHistoryOwner();
  const unseenSessions = useUnseenSessions();
  const { mutate: enqueueSessions } = useQueueMutation((sessions) =>
    uploadService.enqueueSessions(userId, sessions),
  );

  useEffect(() => {
    // A queue that replaces an unreadable one has seen nothing, and must not resend the history.
    const unsyncedSessions = unseenSessions?.filter(({ synced }) => !synced) ?? [];
    if (isHistoryOwner && unsyncedSessions.length > 0) enqueueSessions(unsyncedSessions);
  }, [isHistoryOwner, unseenSessions, enqueueSessions]);

  const hasUploads = queue?.results.length > 0 || queue?.pendingSessions.length > 0;
  useSyncTask({
    name: 'uploads',
    inputs: [queue?.seenSessionIds.length],
    enabled: hasUploads && syncedProfile !== null && !isDeletionStarted,
    async run(backend) {
      await uploadService.uploadResults(backend, userId, syncedProfile);
      await queryClient.invalidateQueries({ queryKey: queryKeys.community.uploads(userId) });
    },
  });

  useRefusalToast(queue?.refusalCount);
}
