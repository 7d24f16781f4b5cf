import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { queryKeys } from '../../config/queryKeys';
import { useUserId } from './useAccount';
import { useBackendAction, useBackendMutation } from './useBackendMutation';
import { useLiveQuery } from './useLiveQuery';
import { useUnblockedItems } from './useServerProfile';

/** `messages` is newest first, without those of blocked users. */
export function useMessages(groupId) {
  const userId = useUserId();
  const query = useLiveQuery(queryKeys.community.messages(userId, groupId), (backend, observer) =>
    backend.chat.watchMessages(groupId, observer),
  );
  return { query, messages: useUnblockedItems(query, 'senderId') };
}

/** The composer's text. It is mirrored to the query cache, so that it survives leaving the chat. */
export function useMessageDraft(groupId) {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.community.messageDraft(useUserId(), groupId);
  const { data: savedDraft = '' } = useQuery({ queryKey, queryFn: skipToken, gcTime: Infinity });
  // A controlled input needs synchronous state, which a query is not.
  const [draft, setInputText] = useState(savedDraft);

  function setDraft(text) {
    setInputText(text);
    queryClient.setQueryData(queryKey, text);
  }

  /** Keeps whatever was typed while the message was being sent. */
  function removeSentText(sentText) {
    setDraft((queryClient.getQueryData(queryKey) ?? '').replace(sentText, '').trimStart());
  }

  return { draft, setDraft, removeSentText };
}

export function useSendText(onSent) {
  const userId = useUserId();
  return useBackendMutation((backend, message) => backend.chat.sendText(userId, message), {
    onSuccess: (_result, { text }) => onSent(text),
  });
}

export function useSendCheer() {
  const userId = useUserId();
  return useBackendAction(
    (backend, cheer) => backend.chat.sendCheer(userId, cheer),
    'Your cheer is in the group’s chat.',
  );
}

export const useDeleteMessage = () =>
  useBackendAction((backend, ids) => backend.chat.deleteMessage(ids));

export function useReportMessage() {
  const userId = useUserId();
  return useBackendAction(
    (backend, report) => backend.chat.reportMessage(userId, report),
    'Thanks. Your report was sent.',
  );
}
