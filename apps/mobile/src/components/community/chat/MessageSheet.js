import { REPORT_REASONS } from '@upcurl/functions/shared/chat';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';

import { colors } from '../../../config/theme';
import { getMemberName } from '../../../domain/community/members';
import { useUserId } from '../../../hooks/community/useAccount';
import { useDeleteMessage, useReportMessage } from '../../../hooks/community/useChat';
import { Card, ListRow, Sheet, Text } from '../../ui';
import { BlockRow } from '../groups/BlockRow';

const REPORT_LABELS = {
  spam: 'Report as spam',
  harassment: 'Report as harassment',
  inappropriate: 'Report as inappropriate',
};

export function MessageSheet({ group, sheet: { item: message, closeAndRun, modalProps } }) {
  const userId = useUserId();
  const deleteMessage = useDeleteMessage();
  const reportMessage = useReportMessage();
  if (!message) return null;

  const groupId = group.id;
  const isOwn = message.senderId === userId;
  const senderName = getMemberName(group, message.senderId);

  const renderReportRow = (reason) => (
    <ListRow
      key={reason}
      icon={Flag}
      title={REPORT_LABELS[reason]}
      trailing={null}
      onPress={() => closeAndRun(() => reportMessage.mutate({ groupId, message, reason }))}
    />
  );

  return (
    <Sheet title={isOwn ? 'Your message' : senderName} {...modalProps}>
      {message.kind === 'text' && (
        <Text color="$textSecondary" numberOfLines={3}>
          {message.text}
        </Text>
      )}
      {isOwn ? (
        <Card variant="list">
          <ListRow
            icon={Trash}
            title="Delete for everyone"
            color={colors.error}
            trailing={null}
            onPress={() =>
              closeAndRun(() => deleteMessage.mutate({ groupId, messageId: message.id }))
            }
          />
        </Card>
      ) : (
        <Card variant="list">
          {REPORT_REASONS.map(renderReportRow)}
          <BlockRow memberId={message.senderId} memberName={senderName} closeAndRun={closeAndRun} />
        </Card>
      )}
    </Sheet>
  );
}
