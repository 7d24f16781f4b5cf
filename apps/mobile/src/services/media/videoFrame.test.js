import { EventEmitter } from 'node:events';

import { createVideoPlayer } from 'expo-video';
import { beforeEach, expect, test, vi } from 'vitest';

import { extractVideoFrame } from './videoFrame';

vi.mock('expo-video', () => ({ createVideoPlayer: vi.fn() }));

const THUMBNAIL = { width: 270, height: 480 };

let player;

function setStatus(status, error) {
  player.status = status;
  player.emit('statusChange', { status, error });
}

beforeEach(() => {
  player = Object.assign(new EventEmitter(), {
    generateThumbnailsAsync: async () => (player.status === 'readyToPlay' ? [THUMBNAIL] : []),
    release: vi.fn(),
  });
  createVideoPlayer.mockReturnValue(player);
});

test('the frame is taken once the video has loaded', async () => {
  const frame = extractVideoFrame('file:///clip.mp4', 3, 480);

  setStatus('readyToPlay');

  expect(await frame).toBe(THUMBNAIL);
});

test('the player is released when the video cannot be loaded', async () => {
  const frame = extractVideoFrame('file:///clip.mp4', 3, 480);

  setStatus('error', { message: 'Invalid data' });

  await expect(frame).rejects.toThrow('Invalid data');
  expect(player.release).toHaveBeenCalledOnce();
});
