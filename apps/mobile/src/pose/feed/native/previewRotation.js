// How far the phone is turned counterclockwise. VisionCamera's 'left' is landscapeRight on iOS, but
// Surface.ROTATION_270 on Android, which is the opposite turn.
const TURN_DEG_BY_PLATFORM = {
  ios: { up: 0, left: 90, down: 180, right: 270 },
  android: { up: 0, right: 90, down: 180, left: 270 },
};

/**
 * Returns how far clockwise the preview shows an upright frame. It is not 0 when the interface does
 * not follow the phone, as under the system's rotation lock.
 */
export function getPreviewRotationDeg(platform, deviceOrientation, interfaceOrientation) {
  const turnDeg = TURN_DEG_BY_PLATFORM[platform];
  return (turnDeg[deviceOrientation] - turnDeg[interfaceOrientation] + 360) % 360;
}
