import { Platform, Pressable } from 'react-native';

import { motion } from '../../config/theme';
import { Column } from './Layout';

const PRESSED_STYLE = { opacity: 0.75, transform: [{ scale: motion.pressScale }] };
const DISABLED_STYLE = { opacity: 0.4 };

/**
 * The base of every control: a labelled, focusable target of at least 44 points that shows its press.
 * `style` positions the control, and `surface` holds the Tamagui style props of its box.
 * Give `surface` a `flexGrow` only where `style` or the parent fixes the height: otherwise React
 * Native, unlike a browser, grows the control to all the height that is available.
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
      // iOS has no trait for a tab, so VoiceOver would read one as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, disabled && DISABLED_STYLE]}
      {...pressableProps}
    >
      <Column justifyContent="center" minWidth="$touchTarget" minHeight="$touchTarget" {...surface}>
        {children}
      </Column>
    </Pressable>
  );
}
