import Constants from 'expo-constants';

import { createEmulatorSettings } from './emulatorSettings';

// The emulators run beside the dev server, whose address a phone has in `hostUri`.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';

export const devFirebase =
  process.env.EXPO_PUBLIC_EMULATORS === 'off' ? null : createEmulatorSettings(host);
