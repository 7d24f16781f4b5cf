import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AppErrorBoundary } from '../components/app/AppErrorBoundary';
import { colors } from '../config/theme';
import { useDependencies } from '../contexts/DependenciesContext';
import { useBlockSecondTap } from '../contexts/DoubleTapContext';
import { useOrientationLock } from '../hooks/app/useOrientationLock';
import { createLinking } from './linking';
import { OnboardingGate } from './OnboardingGate';
import { stackRoutes } from './routes';

const Stack = createStackNavigator();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.canvas } };
const DOCUMENT_TITLE = { formatter: () => 'Upcurl' };
// Without `flex`, a card in a browser grows with its content and nothing inside it scrolls.
const CARD_STYLE = { flex: 1 };

const renderScreenLayout = ({ route, navigation, children }) => (
  <AppErrorBoundary onBack={route.name === 'Tabs' ? undefined : navigation.goBack}>
    {children}
  </AppErrorBoundary>
);

export function RootNavigator() {
  const { extraRoutes } = useDependencies();
  const isMotionReduced = useReducedMotion();
  const blockSecondTap = useBlockSecondTap();
  const [allowsLandscape, setAllowsLandscape] = useState(false);

  const routes = useMemo(() => [...stackRoutes, ...extraRoutes], [extraRoutes]);
  const linking = useMemo(() => createLinking(routes), [routes]);

  function handleStateChange(state) {
    const activeName = state.routes[state.index].name;
    setAllowsLandscape(routes.some((route) => route.name === activeName && route.allowsLandscape));
  }

  useOrientationLock(allowsLandscape);

  return (
    <NavigationContainer
      theme={THEME}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenListeners={{ focus: blockSecondTap }}
        screenOptions={{
          headerShown: false,
          cardStyle: CARD_STYLE,
          ...(isMotionReduced && { animation: 'none' }),
        }}
      >
        <Stack.Screen name="Tabs" component={OnboardingGate} />
        {routes.map(({ name, component, getComponent, options }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            getComponent={getComponent}
            options={options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
