import { beforeEach, describe, expect, test } from 'vitest';
import { onProfileUpdated } from '../src/accounts/onProfileUpdated.js';
import { countOperations } from './support/countOperations.js';
import { buildEntry, buildGroup, buildProfile, mapEntriesByPath } from './support/documents.js';
import {
  clearFirestore,
  readCollection,
  readDocument,
  writeAndCaptureChange,
  writeDocuments,
} from './support/isolatedProject.js';

/** Writes Ana's profile and returns its trigger event, undelivered. */
async function writeProfile(overrides) {
  const data = await writeAndCaptureChange('profiles/ana', buildProfile('ana', overrides));
  return { params: { userId: 'ana' }, data };
}

beforeEach(async () => {
  await clearFirestore();
  await writeDocuments({
    'profiles/ana': buildProfile('ana'),
    'groups/crew': buildGroup(['ben', 'ana']),
    ...mapEntriesByPath([
      buildEntry('ana'),
      buildEntry('ana', { period: 'week' }),
      buildEntry('ben'),
    ]),
  });
});

describe('onProfileUpdated', () => {
  test("copies name, country and level to that user's entries alone", async () => {
    const changes = { displayName: 'Anabel', country: 'NO', level: 'advanced' };
    await onProfileUpdated.run(await writeProfile(changes));
    expect(await readCollection('leaderboard')).toMatchObject([
      changes,
      changes,
      { displayName: 'Name of ben', country: 'SE', level: 'beginner' },
    ]);
  });

  test('copies name and social links to their groups', async () => {
    const changes = { displayName: 'Anabel', socialLinks: [{ platform: 'x', handle: 'anabel' }] };
    await onProfileUpdated.run(await writeProfile(changes));
    expect((await readDocument('groups/crew')).members).toMatchObject({
      ana: { ...changes, joinedAt: expect.anything() },
      ben: { displayName: 'Name of ben' },
    });
  });

  test('keeps the newest name when events arrive out of order', async () => {
    const first = await writeProfile({ displayName: 'First' });
    const second = await writeProfile({ displayName: 'Second' });
    await onProfileUpdated.run(second);
    await onProfileUpdated.run(first);
    expect((await readDocument('leaderboard/ana_maxReps_all')).displayName).toBe('Second');
  });

  test('reads and writes nothing when only the block list changes', async () => {
    const event = await writeProfile({ blockedUserIds: ['ben'] });
    const counts = await countOperations(() => onProfileUpdated.run(event));
    expect(counts).toEqual({ readCount: 0, writeCount: 0 });
  });
});
