import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { FRAME_LONG_SIDE } from '../../apps/mobile/src/pose/pipeline/modelSpec';

const CAMERA_FRAME_RATE = 30;
const CHANNEL_COUNT = 3;
const SCALE_FILTER = `scale=w='${FRAME_LONG_SIDE}*min(1,dar)':h='${FRAME_LONG_SIDE}*min(1,1/dar)':flags=bilinear`;

// ffmpeg would also render a text file or a still image as video, and follow a playlist's URLs.
const VIDEO_CONTAINERS = 'mov,matroska,avi,mpegts,mpeg,flv,ogg,asf,gif,mjpeg,yuv4mpegpipe';

const getInputArguments = (path) => [
  '-v',
  'error',
  '-nostdin',
  '-format_whitelist',
  VIDEO_CONTAINERS,
  '-i',
  `file:${path}`,
  '-map',
  '0:V:0',
];

/** Decodes one frame for its size, which so includes the file's rotation and pixel aspect ratio. */
async function readFrameSize(path) {
  const outputArguments = [
    '-vf',
    SCALE_FILTER,
    '-frames:v',
    '1',
    '-c:v',
    'ppm',
    '-f',
    'image2pipe',
    '-',
  ];
  try {
    const { stdout } = await promisify(execFile)(
      'ffmpeg',
      [...getInputArguments(path), ...outputArguments],
      { encoding: 'latin1' },
    );
    const [, width, height] = stdout.match(/^P6\n(\d+) (\d+)/).map(Number);
    return { width, height };
  } catch (cause) {
    const message =
      cause.code === 'ENOENT' ? 'ffmpeg is not on PATH' : 'not a video that ffmpeg can decode';
    throw new Error(message, { cause });
  }
}

/** Yields a video file's frames as the app's camera would deliver them. */
export async function* readVideoFrames(path) {
  const { width, height } = await readFrameSize(path);
  const outputArguments = [
    '-vf',
    `fps=${CAMERA_FRAME_RATE},${SCALE_FILTER}`,
    '-pix_fmt',
    'rgb24',
    '-f',
    'rawvideo',
    '-',
  ];
  const ffmpeg = spawn('ffmpeg', ['-xerror', ...getInputArguments(path), ...outputArguments]);
  const completion = Promise.all([once(ffmpeg, 'close'), text(ffmpeg.stderr)]);

  const pixels = Buffer.alloc(width * height * CHANNEL_COUNT);
  let filledByteCount = 0;
  let frameIndex = 0;
  for await (const chunk of ffmpeg.stdout) {
    for (let chunkOffset = 0; chunkOffset < chunk.length;) {
      const copiedByteCount = chunk.copy(pixels, filledByteCount, chunkOffset);
      chunkOffset += copiedByteCount;
      filledByteCount += copiedByteCount;
      if (filledByteCount < pixels.length) continue;
      const timestampMs = (frameIndex++ * 1000) / CAMERA_FRAME_RATE;
      yield { pixels, width, height, channelCount: CHANNEL_COUNT, timestampMs };
      filledByteCount = 0;
    }
  }

  const [[exitCode], errorOutput] = await completion;
  if (exitCode !== 0)
    throw new Error(`decoding stopped at frame ${frameIndex}: ${errorOutput.trim()}`);
}
