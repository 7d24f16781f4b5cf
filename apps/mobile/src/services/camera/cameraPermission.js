import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

/** Shows the system prompt if it can still be shown. Resolves with whether access is granted. */
export const requestCameraPermission = () => VisionCamera.requestCameraPermission();

export const openCameraSettings = () => Linking.openSettings();
