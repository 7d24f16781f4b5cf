import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import Images from 'lucide-react-native/icons/images';
import Users from 'lucide-react-native/icons/users';

import { AppErrorBoundary } from '../components/app/AppErrorBoundary';
import { useUnreadCount } from '../hooks/community/useNotifications';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { JournalScreen } from '../screens/journal/JournalScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;
const renderScreenLayout = ({ children }) => <AppErrorBoundary>{children}</AppErrorBoundary>;

export function TabNavigator() {
  const unreadCount = useUnreadCount();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={({ route }) => ({ headerShown: false, title: route.name })}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={{ tabBarIcon: House }} />
      <Tab.Screen name="Progress" component={ProgressScreen} options={{ tabBarIcon: ChartLine }} />
      <Tab.Screen name="Journal" component={JournalScreen} options={{ tabBarIcon: Images }} />
      <Tab.Screen
        name="Community"
        component={CommunityScreen}
        options={{ tabBarIcon: Users, tabBarBadge: unreadCount }}
      />
    </Tab.Navigator>
  );
}
