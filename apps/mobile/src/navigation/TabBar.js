import Play from 'lucide-react-native/icons/play';

import { Column, ContentColumn, IconButton, Row, Touchable } from '../components/ui';
import { colors, shadows } from '../config/theme';
import { useTabBarLayout } from '../hooks/app/useTabBarLayout';

const TAB_STYLE = { flex: 1 };

function TabButton({ options, isSelected, onPress }) {
  const { title, tabBarIcon: Icon, tabBarBadge: unreadCount } = options;
  const surface = {
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: '$round',
    backgroundColor: isSelected ? '$fillSelected' : 'transparent',
  };
  return (
    <Touchable
      role="tab"
      label={unreadCount > 0 ? `${title}, ${unreadCount} unread` : title}
      aria-selected={isSelected}
      style={TAB_STYLE}
      surface={surface}
      onPress={onPress}
    >
      <Column>
        <Icon size={24} color={isSelected ? colors.text : colors.textMuted} />
        {unreadCount > 0 && (
          <Column
            position="absolute"
            top={-2}
            right={-6}
            width={10}
            height={10}
            borderRadius="$round"
            backgroundColor="$flame"
          />
        )}
      </Column>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation }) {
  const { bottomOffset } = useTabBarLayout();
  return (
    <ContentColumn position="absolute" bottom={bottomOffset}>
      <Row gap="$md">
        <Row
          role="tablist"
          flex={1}
          alignItems="stretch"
          height="$tabBar"
          padding="$xs"
          borderWidth={1}
          borderColor="$border"
          borderRadius="$round"
          backgroundColor="$chrome"
          boxShadow={shadows.raised}
        >
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              options={descriptors[route.key].options}
              isSelected={index === state.index}
              onPress={() => navigation.navigate(route.name)}
            />
          ))}
        </Row>
        <IconButton
          label="Choose a workout"
          icon={Play}
          variant="primary"
          size="$tabBar"
          onPress={() => navigation.navigate('WorkoutPicker')}
        />
      </Row>
    </ContentColumn>
  );
}
