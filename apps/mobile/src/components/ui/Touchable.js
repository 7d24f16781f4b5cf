import { Pressable } from 'react-native';

import { motion } from '../../config/theme';
import { Column } from './Layout';

const PRESSED_STYLE = { opacity: 0.75, transform: [{ scale: motion.pressScale }] };
const DISABLED_STYLE = { opacity: 0.4 };

/**
 * The base of every control: a labelled, focusable target of at least 44 points that shows its press.
 * `style` positions the control, and `surface` holds the Tamagui style props of its box.
 */
export function Touchable({
  label,
  role = 'button',
  disabled,
  style,
  surface,
  children,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, disabled && DISABLED_STYLE]}
      {...pressableProps}
    >
      <Column
        flexGrow={1}
        justifyContent="center"
        minWidth="$touchTarget"
        minHeight="$touchTarget"
        {...surface}
      >
        {children}
      </Column>
    </Pressable>
  );
}
