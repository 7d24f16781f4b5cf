import { useNavigation } from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarLayout } from '../../hooks/app/useTabBarLayout';
import { Column, ContentColumn, Heading, IconButton, Logo, Row, ScreenBody } from '../ui';
import { StreakButton } from './StreakButton';
import { TabBarScrim } from './TabBarScrim';

/**
 * A tab's frame: the fixed header, then a large `title`. With `scrolls={false}` the child list pads its
 * own end by `useTabBarLayout().contentPadding`, to clear the floating tab bar.
 */
export function TabScreen({ title, titleAction, scrolls, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { contentPadding } = useTabBarLayout();
  return (
    <Column flex={1} paddingTop={insets.top} backgroundColor="$canvas">
      <ContentColumn paddingHorizontal="$sm" paddingVertical="$xs">
        <Row>
          <Row flex={1}>
            <IconButton
              label="Profile and settings"
              icon={CircleUserRound}
              onPress={() => navigation.navigate('Settings')}
            />
          </Row>
          <Logo />
          <Row flex={1} justifyContent="flex-end">
            <StreakButton onPress={() => navigation.navigate('Progress')} />
          </Row>
        </Row>
      </ContentColumn>
      <ScreenBody scrolls={scrolls} bottomPadding={contentPadding}>
        {title ? (
          <Row gap="$sm" minHeight="$touchTarget">
            <Heading level={1} variant="title" flex={1}>
              {title}
            </Heading>
            {titleAction}
          </Row>
        ) : null}
        {children}
      </ScreenBody>
      <TabBarScrim />
    </Column>
  );
}
