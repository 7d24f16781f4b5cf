import Constants from 'expo-constants';

import { createEmulatorSettings } from './emulatorSettings';

// The emulators run beside the dev server. A phone has its address in `hostUri`.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location?.hostname;

export const devFirebase =
  process.env.EXPO_PUBLIC_EMULATORS === 'off' ? null : createEmulatorSettings(host);
