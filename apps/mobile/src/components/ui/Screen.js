import { KeyboardAvoidingView, ScrollView } from 'react-native';

import { ContentColumn } from './Layout';
import { SafeAreaCanvas } from './SafeAreaCanvas';
import { ScreenHeader } from './ScreenHeader';

const FILL_STYLE = { flex: 1 };
const SCROLL_CONTENT_STYLE = { flexGrow: 1 };

/** A screen's content. Pass `scrolls={false}` when a child is a list that scrolls by itself. */
export function ScreenBody({ scrolls = true, bottomPadding = '$xl', children }) {
  if (!scrolls) {
    return (
      <ContentColumn flex={1} gap="$lg" paddingTop="$md">
        {children}
      </ContentColumn>
    );
  }
  return (
    <ScrollView
      contentContainerStyle={SCROLL_CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    >
      <ContentColumn flexGrow={1} gap="$lg" paddingTop="$md" paddingBottom={bottomPadding}>
        {children}
      </ContentColumn>
    </ScrollView>
  );
}

/** Actions pinned under a ScreenBody. */
export const ScreenFooter = ({ children }) => (
  <ContentColumn gap="$sm" paddingTop="$sm" paddingBottom="$lg">
    {children}
  </ContentColumn>
);

/** A screen above the tabs: a back header when it has a `title`, and a `footer` pinned above the keyboard. */
export function Screen({ title, headerRight, footer, scrolls, children }) {
  return (
    // Android draws edge to edge and does not resize the window, so it needs padding like iOS.
    <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
      <SafeAreaCanvas>
        {title ? <ScreenHeader title={title} right={headerRight} /> : null}
        <ScreenBody scrolls={scrolls}>{children}</ScreenBody>
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </SafeAreaCanvas>
    </KeyboardAvoidingView>
  );
}
