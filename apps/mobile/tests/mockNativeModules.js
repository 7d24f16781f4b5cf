// jest-expo mocks the native side of Expo's modules. These are the other native modules of the app.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-worklets', () => ({
  ...require('react-native-worklets/src/mock'),
  ...require('./fakeWorkletRuntime'),
}));

// The JavaScript of VisionCamera, its resizer and fast-tflite stays real. They reach native code
// only through Nitro.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: (name) => require('./fakePhone').hybridObjects[name] },
  getHostComponent: (name) => name,
}));

require('react-native').NativeModules.AndroidWidget = { getWidgetInfo: async () => [] };
jest.mock('expo-widgets', () => ({ createWidget: () => ({ updateTimeline: jest.fn() }) }));

// These two extend native classes on import, which jest-expo does not provide.
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(async () => {}) }));
jest.mock('expo-video', () => require('./fakeVideo'));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// The preset's Modal never calls onDismiss, and allows modals that iOS refuses to present.
jest.unmock('react-native/Libraries/Modal/Modal');
jest.mock('react-native/Libraries/Modal/RCTModalHostViewNativeComponent', () => ({
  __esModule: true,
  default: require('./FakeModalHostView').FakeModalHostView,
}));

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));

// A test's views have no native tag. The real function loads the whole Fabric renderer to say so.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  findNodeHandle: () => null,
}));
