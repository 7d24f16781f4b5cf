import { useEffect, useState } from 'react';
import { useCameraPermission } from 'react-native-vision-camera';

import { logger } from '../../../utils/logger';

/**
 * Prompts once for the camera permission, if the system still allows a prompt. Returns 'pending',
 * 'granted' or 'denied', and reads the permission again when the app returns to the foreground.
 */
export function useCameraAccess() {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  // On Android `canRequestPermission` stays true after a first refusal, so only its first value counts.
  const [isPrompting, setIsPrompting] = useState(canRequestPermission);

  useEffect(() => {
    if (!isPrompting) return;
    requestPermission()
      .catch((error) => logger.error('The camera permission request failed', error))
      .finally(() => setIsPrompting(false));
  }, [isPrompting, requestPermission]);

  if (hasPermission) return 'granted';
  return isPrompting ? 'pending' : 'denied';
}
