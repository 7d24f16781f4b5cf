import PartyPopper from 'lucide-react-native/icons/party-popper';
import { memo } from 'react';

import { colors, spacing } from '../../../config/theme';
import { formatShortTimestamp } from '../../../utils/formatTimestamp';
import { Row, Text, Touchable } from '../../ui';

const BUBBLE_STYLE = { maxWidth: '85%', marginVertical: spacing.xs };
const BUBBLE_SURFACE = {
  gap: '$xxs',
  paddingHorizontal: '$md',
  paddingVertical: '$sm',
  borderRadius: '$dialog',
};
const OWN_SURFACE = {
  ...BUBBLE_SURFACE,
  backgroundColor: '$fillStrong',
  borderBottomRightRadius: '$sm',
};
const MATE_SURFACE = { ...BUBBLE_SURFACE, backgroundColor: '$card', borderBottomLeftRadius: '$sm' };

export const MessageBubble = memo(function MessageBubble({
  message,
  senderName,
  recipientName,
  isOwn,
  today,
  onPress,
}) {
  const isCheer = message.kind === 'cheer';
  const text = isCheer ? `Way to go, ${recipientName}!` : message.text;
  const sentAt = formatShortTimestamp(message.createdAt, today);
  const textColor = isOwn ? colors.textInverse : colors.text;

  return (
    <Touchable
      label={`${isOwn ? 'You' : senderName}: ${text}, ${sentAt}`}
      style={[BUBBLE_STYLE, { alignSelf: isOwn ? 'flex-end' : 'flex-start' }]}
      surface={isOwn ? OWN_SURFACE : MATE_SURFACE}
      onPress={() => onPress(message)}
    >
      <Text variant="caption" color={isOwn ? textColor : '$textMuted'}>
        {isOwn ? sentAt : `${senderName} · ${sentAt}`}
      </Text>
      <Row gap="$sm">
        {isCheer && (
          <Row>
            <PartyPopper size={18} color={colors.flame} />
          </Row>
        )}
        <Text
          color={textColor}
          fontFamily={isCheer ? '$semibold' : '$regular'}
          flexShrink={1}
          minWidth={0}
        >
          {text}
        </Text>
      </Row>
    </Touchable>
  );
});
