import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { colors } from '../../config/theme';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_SURFACE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: '$md',
  minHeight: '$control',
  paddingVertical: '$sm',
};

/** With `onPress` the row is a button, named by its text, and `trailing` defaults to a chevron. */
export function ListRow({
  icon: Icon,
  leading,
  title,
  subtitle,
  trailing,
  color = colors.text,
  onPress,
  ...touchableProps
}) {
  const content = (
    <>
      {Icon ? <Icon size={20} color={color} /> : leading}
      <Column flex={1} gap="$xxs">
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <Column {...ROW_SURFACE}>{content}</Column>;
  return (
    <Touchable surface={ROW_SURFACE} onPress={onPress} {...touchableProps}>
      {content}
      {trailing === undefined && <ChevronRight size={18} color={colors.textMuted} />}
    </Touchable>
  );
}
