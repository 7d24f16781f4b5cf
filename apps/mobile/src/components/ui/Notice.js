import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';

import { colors } from '../../config/theme';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import { Row } from './Layout';
import { Text } from './Text';

/** An inline strip with a message and an optional `action` element. */
export function Notice({
  message,
  isError = false,
  icon: Icon = isError ? CircleAlert : Info,
  action,
}) {
  const color = isError ? colors.error : colors.textSecondary;
  useAnnouncement(message);
  return (
    <Row
      role={isError ? 'alert' : 'status'}
      aria-live="polite"
      gap="$md"
      padding="$md"
      borderRadius="$field"
      backgroundColor="$card"
    >
      <Icon size={18} color={color} />
      <Text variant="caption" color={color} flex={1}>
        {message}
      </Text>
      {action}
    </Row>
  );
}
