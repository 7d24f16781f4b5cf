import { colors } from '../../config/theme';
import { Column } from './Layout';
import { Heading, Text } from './Text';

/** An icon, a title and one line. `children` are the actions. */
export function EmptyState({ icon: Icon, title, message, children }) {
  return (
    <Column
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap="$sm"
      paddingVertical="$xl"
    >
      <Column padding="$gutter" marginBottom="$sm" borderRadius="$round" backgroundColor="$fill">
        <Icon size={28} color={colors.textSecondary} />
      </Column>
      <Heading textAlign="center">{title}</Heading>
      <Text color="$textSecondary" textAlign="center" maxWidth="$dialog">
        {message}
      </Text>
      {children && (
        <Column gap="$sm" marginTop="$md" minWidth="60%">
          {children}
        </Column>
      )}
    </Column>
  );
}
