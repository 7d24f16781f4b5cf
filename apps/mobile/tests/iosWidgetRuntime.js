import { runInNewContext } from 'node:vm';

// The substitutions with which expo-widgets builds the runtime of the widget extension.
const RUNTIME_STUBS = {
  expo: 'expo-stub',
  'expo-modules-core': 'expo-modules-core-stub',
  react: 'react-stub',
  'react/jsx-runtime': 'jsx-runtime-stub',
  'react/jsx-dev-runtime': 'jsx-runtime-stub',
  'react-native': 'react-native-stub',
};
const EMPTY_MODULES = [
  'react-native/Libraries/Components/TextInput/TextInputState',
  'react-native-worklets',
  'react-native-reanimated',
];

/** Defines the extension's globals. Call it after the test file has imported the app's modules. */
export function loadWidgetRuntime() {
  jest.resetModules();
  for (const [moduleName, stubName] of Object.entries(RUNTIME_STUBS)) {
    jest.doMock(moduleName, () => jest.requireActual(`expo-widgets/bundle/${stubName}`));
  }
  for (const moduleName of EMPTY_MODULES) jest.doMock(moduleName, () => ({}));
  jest.requireActual('expo-widgets/bundle/index');
}

/** Evaluates a compiled `layout` as the extension does, and returns its tree of SwiftUI nodes. */
export function evaluateLayout(layout, props, environment) {
  globalThis.__expoWidgetLayout = runInNewContext(`(${layout})`, { ...globalThis });
  return globalThis.__expoWidgetRender(props, environment);
}
