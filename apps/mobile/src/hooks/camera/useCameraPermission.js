import {
  openCameraSettings,
  requestCameraPermission,
} from '../../services/camera/cameraPermission';

const CAMERA_PERMISSION = {
  requestPermission: requestCameraPermission,
  openSettings: openCameraSettings,
};

/** `requestPermission()` resolves with whether access is granted. `openSettings` is null in a browser. */
export const useCameraPermission = () => CAMERA_PERMISSION;
