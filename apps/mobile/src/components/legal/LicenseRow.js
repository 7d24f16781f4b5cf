import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';

import { colors } from '../../config/theme';
import { Card, Column, ListRow, Text } from '../ui';

export function LicenseRow({ name, license, text, isExpanded, onPress }) {
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <Column>
      <ListRow
        aria-expanded={isExpanded}
        title={name}
        subtitle={license}
        trailing={<Chevron size={18} color={colors.textMuted} />}
        onPress={onPress}
      />
      {isExpanded && (
        <Card>
          <Text variant="caption">{text}</Text>
        </Card>
      )}
    </Column>
  );
}
