import { colors } from '../../config/theme';
import { Column } from './Layout';

export function IconTile({ icon: Icon }) {
  return (
    <Column padding="$md" borderRadius="$field" backgroundColor="$fill">
      <Icon size={20} color={colors.text} />
    </Column>
  );
}
