import { ActivityIndicator } from 'react-native';

import { colors } from '../../config/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: colors.textInverse, backgroundColor: '$text', borderColor: '$text' },
  secondary: { color: colors.text, backgroundColor: '$fill', borderColor: '$borderStrong' },
  danger: { color: colors.textInverse, backgroundColor: '$error', borderColor: '$error' },
  plain: { color: colors.textSecondary, borderColor: 'transparent' },
};

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  disabled = false,
  ...touchableProps
}) {
  const { color, ...variantSurface } = VARIANTS[variant];
  const surface = {
    ...variantSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: '$sm',
    minHeight: isCompact ? '$touchTarget' : '$control',
    paddingHorizontal: '$lg',
    paddingVertical: '$sm',
    borderWidth: 1,
    borderRadius: '$button',
  };
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      surface={surface}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {Icon && !isLoading && <Icon size={18} color={color} />}
      <Text variant="button" color={color} textAlign="center" flexShrink={1}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  icon: Icon,
  variant = 'plain',
  size = '$touchTarget',
  ...touchableProps
}) {
  const { color, ...variantSurface } = VARIANTS[variant];
  const surface = {
    ...variantSurface,
    alignItems: 'center',
    width: size,
    height: size,
    borderWidth: 1,
    borderRadius: '$round',
  };
  return (
    <Touchable surface={surface} {...touchableProps}>
      <Icon size={22} color={color} />
    </Touchable>
  );
}
