import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import Images from 'lucide-react-native/icons/images';
import Users from 'lucide-react-native/icons/users';

import { AppErrorBoundary } from '../components/app/AppErrorBoundary';
import { useUnreadCount } from '../hooks/community/useNotifications';
import { HomeScreen } from '../screens/home/HomeScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

// Required on first use, so that start-up evaluates only Home.
const getProgressScreen = () => require('../screens/progress/ProgressScreen').ProgressScreen;
const getJournalScreen = () => require('../screens/journal/JournalScreen').JournalScreen;
const getCommunityScreen = () => require('../screens/community/CommunityScreen').CommunityScreen;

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
      <Tab.Screen
        name="Progress"
        getComponent={getProgressScreen}
        options={{ tabBarIcon: ChartLine }}
      />
      <Tab.Screen name="Journal" getComponent={getJournalScreen} options={{ tabBarIcon: Images }} />
      <Tab.Screen
        name="Community"
        getComponent={getCommunityScreen}
        options={{ tabBarIcon: Users, tabBarBadge: unreadCount }}
      />
    </Tab.Navigator>
  );
}
