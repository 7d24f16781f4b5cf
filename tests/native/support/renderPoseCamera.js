import { renderAsync, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { PoseCamera } from '../../../apps/mobile/src/pose/PoseCamera';
import { waitForCamera } from './phoneCamera';

/** Returns a view of the camera whose `status` and `poses` stay up to date. */
export async function renderPoseCamera(initialProps) {
  const camera = { ref: createRef(), status: null, poses: [] };
  const createElement = (changedProps) => (
    <PoseCamera
      ref={camera.ref}
      source="front"
      isActive
      inferenceIntervalMs={100}
      onPose={(pose) => camera.poses.push(pose)}
      onStatusChange={(status) => Object.assign(camera, { status })}
      {...initialProps}
      {...changedProps}
    />
  );
  camera.setProps = (changedProps) => screen.rerenderAsync(createElement(changedProps));
  await renderAsync(createElement());
  return camera;
}

export async function openPoseCamera(initialProps) {
  const camera = await renderPoseCamera(initialProps);
  await waitForCamera();
  return camera;
}
