import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef } from 'react';

import { getMemberName } from '../../../domain/community/members';
import { useToday } from '../../../hooks/app/useToday';
import { useUserId } from '../../../hooks/community/useAccount';
import { useMessages } from '../../../hooks/community/useChat';
import { useItemSheet } from '../../../hooks/community/useItemSheet';
import { Column, EmptyState } from '../../ui';
import { LiveList } from '../LiveList';
import { Composer } from './Composer';
import { MessageBubble } from './MessageBubble';
import { MessageSheet } from './MessageSheet';

export function Chat({ group }) {
  const userId = useUserId();
  const today = useToday();
  const { query, messages } = useMessages(group.id);
  const messageSheet = useItemSheet();
  const listRef = useRef(null);

  const scrollToNewest = () => listRef.current?.scrollToOffset({ offset: 0, animated: false });

  const renderMessage = ({ item: message }) => (
    <MessageBubble
      message={message}
      senderName={getMemberName(group, message.senderId)}
      recipientName={getMemberName(group, message.recipientId)}
      isOwn={message.senderId === userId}
      today={today}
      onPress={messageSheet.openSheet}
    />
  );

  return (
    <Column flex={1} gap="$sm">
      <LiveList
        ref={listRef}
        query={query}
        data={messages}
        renderItem={renderMessage}
        // An inverted list would draw its empty state upside down.
        inverted={messages.length > 0}
        errorMessage="The chat couldn’t be loaded."
        empty={
          <EmptyState
            icon={MessageCircle}
            title="No messages yet"
            message="Say hello, or cheer someone from the leaderboard."
          />
        }
      />
      <Composer groupId={group.id} onSent={scrollToNewest} />
      <MessageSheet group={group} sheet={messageSheet} />
    </Column>
  );
}
