import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './Layout';

/** Fills the screen with the canvas colour and keeps `children` clear of the system bars. */
export function SafeAreaCanvas({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <Column
      flex={1}
      backgroundColor="$canvas"
      paddingTop={insets.top}
      paddingBottom={insets.bottom}
      paddingLeft={insets.left}
      paddingRight={insets.right}
    >
      {children}
    </Column>
  );
}
