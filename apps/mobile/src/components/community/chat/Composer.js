import { messageTextSchema } from '@upcurl/functions/shared/chat';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { getErrorMessage } from '../../../domain/community/errorMessages';
import { useMessageDraft, useSendText } from '../../../hooks/community/useChat';
import { useIsOffline } from '../../../hooks/community/useConnection';
import { Column, ErrorText, IconButton, Row, TextField } from '../../ui';

export function Composer({ groupId, onSent }) {
  const isOffline = useIsOffline();
  const { draft, setDraft, removeSentText } = useMessageDraft(groupId);
  const sendText = useSendText((sentText) => {
    removeSentText(sentText);
    onSent();
  });

  const { data: text, error: validationError } = messageTextSchema.safeParse(draft);
  const lengthError = draft.trim() ? validationError?.issues[0].message : null;
  const errorMessage = lengthError ?? (sendText.isError ? getErrorMessage(sendText.error) : null);
  const canSend = !validationError && !isOffline && !sendText.isPending;

  function handleSend() {
    if (canSend) sendText.mutate({ groupId, text });
  }

  return (
    <Column gap="$xs">
      {errorMessage ? <ErrorText>{errorMessage}</ErrorText> : null}
      <Row alignItems="flex-end" gap="$sm">
        <Column flex={1}>
          <TextField
            label="Message"
            isLabelHidden
            placeholder="Message"
            returnKeyType="send"
            submitBehavior="submit"
            blurOnSubmit={false}
            value={draft}
            onChangeText={setDraft}
            onSubmitEditing={handleSend}
          />
        </Column>
        <IconButton
          label="Send"
          icon={ArrowUp}
          variant="primary"
          size="$control"
          disabled={!canSend}
          onPress={handleSend}
        />
      </Row>
    </Column>
  );
}
