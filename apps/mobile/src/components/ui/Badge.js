import { colors } from '../../config/theme';
import { Row } from './Layout';
import { Text } from './Text';

export function Badge({ label, icon: Icon, color = colors.textSecondary }) {
  return (
    <Row
      gap="$xs"
      paddingHorizontal="$sm"
      paddingVertical="$xs"
      borderRadius="$round"
      backgroundColor="$fill"
    >
      {Icon && <Icon size={13} color={color} />}
      <Text variant="caption" fontFamily="$semibold" color={color}>
        {label}
      </Text>
    </Row>
  );
}
