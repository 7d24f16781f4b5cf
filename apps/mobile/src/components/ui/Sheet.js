import X from 'lucide-react-native/icons/x';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BaseModal } from './BaseModal';
import { IconButton } from './Button';
import { ContentColumn, Row } from './Layout';
import { ScreenBody } from './Screen';
import { Heading } from './Text';

/** A modal that rises from the bottom. `children` are a ScreenBody and, if any, a ScreenFooter. */
export function SheetFrame({ title, isFullHeight = false, onClose, children, ...modalProps }) {
  const insets = useSafeAreaInsets();
  return (
    <BaseModal label={title} justifyContent="flex-end" onClose={onClose} {...modalProps}>
      <ContentColumn
        flexGrow={isFullHeight ? 1 : 0}
        flexShrink={1}
        paddingHorizontal={0}
        paddingBottom={insets.bottom}
        borderTopLeftRadius="$hero"
        borderTopRightRadius="$hero"
        backgroundColor="$chrome"
      >
        <Row paddingTop="$md" paddingLeft="$gutter" paddingRight="$sm">
          <Heading flex={1}>{title}</Heading>
          <IconButton label="Close" icon={X} onPress={onClose} />
        </Row>
        {children}
      </ContentColumn>
    </BaseModal>
  );
}

/** A sheet without a footer. With `scrolls={false}` it takes the full height, for a list. */
export function Sheet({ scrolls = true, children, ...frameProps }) {
  return (
    <SheetFrame isFullHeight={!scrolls} {...frameProps}>
      <ScreenBody scrolls={scrolls}>{children}</ScreenBody>
    </SheetFrame>
  );
}
