import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import range from 'lodash/range';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import which from 'which';

import {
  createHold,
  createSitUps,
  getRoutineDurationMs,
  HALF_REP_RISE_DEG,
} from '../../dev/athlete/motion';
import { drawAthleteFrame } from '../../dev/athlete/scene';

const FRAME_RATE = 8;
const ROUTINE = [
  createHold(500),
  ...createSitUps({ repCount: 1 }),
  ...createSitUps({ repCount: 1, riseDeg: HALF_REP_RISE_DEG }),
];

async function writeVideo(path) {
  const frames = await Promise.all(
    range(0, getRoutineDurationMs(ROUTINE), 1000 / FRAME_RATE).map((timeMs) =>
      sharp(Buffer.from(drawAthleteFrame(ROUTINE, timeMs)))
        .jpeg()
        .toBuffer(),
    ),
  );
  const inputArguments = ['-f', 'image2pipe', '-framerate', String(FRAME_RATE), '-i', '-'];
  execFileSync('ffmpeg', ['-v', 'error', ...inputArguments, path], {
    input: Buffer.concat(frames),
  });
}

// ffmpeg is a prerequisite of the count command only.
describe.runIf(which.sync('ffmpeg', { nothrow: true }))('npm run count', () => {
  let directory;
  let result;

  beforeAll(async () => {
    directory = mkdtempSync(join(tmpdir(), 'upcurl-count-'));
    const files = ['notes.txt', 'missing.mp4', 'two reps.mp4'].map((name) => join(directory, name));
    writeFileSync(files[0], 'Sit-ups on Monday\n'.repeat(500));
    await writeVideo(files[2]);
    result = spawnSync('npm', ['run', '-s', 'count', '--', ...files], { encoding: 'utf8' });
  }, 120_000);

  afterAll(() => rmSync(directory, { recursive: true }));

  test('prints one JSON line for the video, also after files that fail', () => {
    expect(JSON.parse(result.stdout)).toMatchObject({
      file: join(directory, 'two reps.mp4'),
      counted: 1,
      attempted: 2,
      reps: [{ refusalReason: null }, { refusalReason: 'shallow' }],
    });
  });

  test('names a file that is no video', () => {
    expect(result.stderr).toContain('notes.txt: not a video');
  });

  test('names a missing file', () => {
    expect(result.stderr).toContain('missing.mp4: ENOENT');
  });

  test('exits with 1 when a file fails', () => {
    expect(result.status).toBe(1);
  });
});
