import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { logger } from '../../utils/logger';

export function useOrientationLock(allowsLandscape) {
  useEffect(() => {
    // A browser locks the orientation only in full screen.
    if (Platform.OS === 'web') return;
    const lock = allowsLandscape ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP;
    lockAsync(lock).catch((error) => logger.error(`lockAsync(${lock}) failed`, error));
  }, [allowsLandscape]);
}
