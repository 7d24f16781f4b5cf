import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';

import { useUnreadCount } from '../../../hooks/community/useNotifications';
import { Column, IconButton, Row, Text } from '../../ui';

const MAX_BADGE_COUNT = 99;

export function NotificationsButton() {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <Column>
      <IconButton
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
        icon={Bell}
        variant="secondary"
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <Row
          aria-hidden
          pointerEvents="none"
          position="absolute"
          top={-4}
          right={-4}
          minWidth={18}
          justifyContent="center"
          paddingHorizontal="$xs"
          borderRadius="$round"
          backgroundColor="$flame"
        >
          <Text variant="caption" fontFamily="$bold" color="$media">
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </Row>
      )}
    </Column>
  );
}
