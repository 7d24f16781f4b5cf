import { expect, test } from 'vitest';

import { getPreviewRotationDeg } from './previewRotation';

test.each(['up', 'left', 'down', 'right'])(
  "is 0 when the interface follows the phone to '%s'",
  (orientation) => {
    expect(getPreviewRotationDeg('ios', orientation, orientation)).toBe(0);
  },
);

test.each([
  ['ios', 'left', 90],
  ['ios', 'right', 270],
  ['android', 'right', 90],
  ['android', 'left', 270],
])(
  "on %s, turning to '%s' under the rotation lock gives %i",
  (platform, orientation, expectedDeg) => {
    expect(getPreviewRotationDeg(platform, orientation, 'up')).toBe(expectedDeg);
  },
);
