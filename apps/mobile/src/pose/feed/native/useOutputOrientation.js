import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import { logger } from '../../../utils/logger';
import { getPreviewRotationDeg } from './previewRotation';

/** Returns the function that stops following. */
function followDeviceOrientation(outputs, onRotationChange) {
  const interfaceManager = VisionCamera.createOrientationManager('interface');
  const deviceManager = VisionCamera.createOrientationManager('device');

  // Reads both managers each time: on iOS no event announces the first interface orientation.
  function applyOrientation() {
    const interfaceOrientation = interfaceManager.currentOrientation ?? 'up';
    const deviceOrientation = deviceManager.currentOrientation ?? interfaceOrientation;
    for (const output of outputs) output.outputOrientation = deviceOrientation;
    onRotationChange(getPreviewRotationDeg(Platform.OS, deviceOrientation, interfaceOrientation));
  }

  applyOrientation();
  interfaceManager.startOrientationUpdates(applyOrientation);
  try {
    deviceManager.startOrientationUpdates(applyOrientation);
  } catch (error) {
    logger.error('No accelerometer; frames follow the interface orientation', error);
  }

  return () => {
    interfaceManager.stopOrientationUpdates();
    deviceManager.stopOrientationUpdates();
  };
}

/**
 * Keeps frames and clips upright by gravity, so that a phone on its side counts also under the
 * rotation lock. Returns the preview's rotation in degrees.
 */
export function useOutputOrientation(frameOutput, videoOutput) {
  const [rotationDeg, setRotationDeg] = useState(0);

  useEffect(
    () => followDeviceOrientation([frameOutput, videoOutput], setRotationDeg),
    [frameOutput, videoOutput],
  );

  return rotationDeg;
}
