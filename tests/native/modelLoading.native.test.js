import { logger } from '../../apps/mobile/src/utils/logger';
import { fakePhone } from '../../apps/mobile/tests/fakePhone';
import { playLyingFrames, setUpPhoneCamera } from './support/phoneCamera';
import { openPoseCamera } from './support/renderPoseCamera';

setUpPhoneCamera();

// The app keeps a loaded model, so this test needs a module registry, and thus a file, of its own.
test('falls back to the CPU when the delegate cannot load the model', async () => {
  jest.spyOn(logger, 'error').mockImplementationOnce(() => {});
  fakePhone.delegateFailure = 'load';
  await openPoseCamera();

  await playLyingFrames(1);

  expect(fakePhone.lastRunDelegates).toEqual([]);
});
