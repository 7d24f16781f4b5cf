import { ScrollView } from 'react-native';

import { shadows } from '../../config/theme';
import { BaseModal } from './BaseModal';
import { Card, Column } from './Layout';
import { Heading, Text } from './Text';

/** A centred modal. `children` are its fields and buttons. */
export function Dialog({ title, message, children, ...modalProps }) {
  return (
    <BaseModal
      label={title}
      justifyContent="center"
      animationIn="fadeIn"
      animationOut="fadeOut"
      {...modalProps}
    >
      <Card
        alignSelf="center"
        flexShrink={1}
        width="88%"
        maxWidth="$dialog"
        marginBottom="$gutter"
        padding={0}
        borderRadius="$dialog"
        backgroundColor="$chrome"
        boxShadow={shadows.raised}
      >
        <ScrollView keyboardShouldPersistTaps="handled">
          <Column gap="$sm" padding="$gutter">
            <Heading>{title}</Heading>
            {message ? <Text color="$textSecondary">{message}</Text> : null}
            <Column gap="$sm" marginTop="$md">
              {children}
            </Column>
          </Column>
        </ScrollView>
      </Card>
    </BaseModal>
  );
}
