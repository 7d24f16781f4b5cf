import { messageTextSchema } from '@upcurl/functions/shared/chat';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { spacing } from '../../../config/theme';
import { getErrorMessage } from '../../../domain/community/errorMessages';
import { useMessageDraft, useSendText } from '../../../hooks/community/useChat';
import { useIsOffline } from '../../../hooks/community/useConnection';
import { Column, ErrorText, IconButton, Row, TextBox } from '../../ui';

// A phone's multiline input grows with its text. `fieldSizing` makes a browser's do the same.
const INPUT_STYLE = {
  flex: 1,
  maxHeight: 136,
  paddingVertical: spacing.lg,
  fieldSizing: 'content',
};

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

  return (
    <Column gap="$xs">
      {errorMessage ? <ErrorText>{errorMessage}</ErrorText> : null}
      <Row alignItems="flex-end" gap="$sm">
        <TextBox
          label="Message"
          placeholder="Message"
          multiline
          isInvalid={Boolean(lengthError)}
          style={INPUT_STYLE}
          value={draft}
          onChangeText={setDraft}
        />
        <IconButton
          label="Send"
          icon={ArrowUp}
          variant="primary"
          size="$control"
          disabled={!canSend}
          onPress={() => sendText.mutate({ groupId, text })}
        />
      </Row>
    </Column>
  );
}
