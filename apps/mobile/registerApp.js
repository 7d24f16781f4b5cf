import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { enableScreens } from 'react-native-screens';

import { App } from './App';
import { DEFAULT_DEPENDENCIES } from './src/contexts/DependenciesContext';
import { registerWidgets } from './src/widgets/homeScreenWidgets';

/** Starts the app. Every entry file calls this with the dependencies that its build has. */
export function registerApp(providedDependencies) {
  const dependencies = { ...DEFAULT_DEPENDENCIES, ...providedDependencies };
  preventAutoHideAsync();
  // The default on phones. In a browser it keeps the controls of inactive tabs out of the focus order.
  enableScreens();
  registerWidgets();
  registerRootComponent(() => <App dependencies={dependencies} />);
}
