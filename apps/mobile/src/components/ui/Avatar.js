import { Column } from './Layout';
import { Text } from './Text';

export function Avatar({ name, size = 40 }) {
  // Destructuring reads a whole code point, which keeps an emoji intact.
  const [initial = ''] = name.trim().toUpperCase();
  return (
    <Column
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="$round"
      backgroundColor="$fillSelected"
    >
      <Text variant="strong" fontSize={size * 0.4} lineHeight={size * 0.5}>
        {initial}
      </Text>
    </Column>
  );
}
