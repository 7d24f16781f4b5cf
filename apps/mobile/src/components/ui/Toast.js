import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows, sizes } from '../../config/theme';
import { Entrance } from './Entrance';
import { Card, ContentColumn } from './Layout';
import { Text } from './Text';

export function Toast({ message }) {
  const insets = useSafeAreaInsets();
  return (
    <ContentColumn position="absolute" top={insets.top + sizes.control} pointerEvents="none">
      <Entrance>
        <Card role="alert" borderColor="$borderStrong" boxShadow={shadows.raised}>
          <Text textAlign="center">{message}</Text>
        </Card>
      </Entrance>
    </ContentColumn>
  );
}
