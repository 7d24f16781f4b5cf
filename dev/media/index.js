import { Platform } from 'react-native';

import { browserFileStorage } from './browserFileStorage';
import { LocalMediaStore } from './localMediaStore';
import { phoneFileStorage } from './phoneFileStorage';

export const localMediaStore = new LocalMediaStore(
  Platform.OS === 'web' ? browserFileStorage : phoneFileStorage,
);
