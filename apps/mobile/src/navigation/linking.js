import { getStateFromPath } from '@react-navigation/native';

const TAB_PATHS = { Home: '', Progress: 'progress', Journal: 'journal', Community: 'community' };

export function createLinking(routes) {
  const transientNames = routes.filter(({ isTransient }) => isTransient).map(({ name }) => name);
  return {
    prefixes: ['upcurl://'],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: TAB_PATHS },
        ...Object.fromEntries(routes.map(({ name, path }) => [name, path])),
      },
    },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      const isTransient = state?.routes.some(({ name }) => transientNames.includes(name));
      return isTransient ? getStateFromPath('/', config) : state;
    },
  };
}
