import { beforeEach, describe, expect, test, vi } from 'vitest';

import { JournalService } from './journalService';
import { StorageFullError } from './mediaStore';
import { deleteTemporaryFile } from './temporaryFile';

vi.mock('./temporaryFile', () => ({ deleteTemporaryFile: vi.fn() }));

const CLIP_FILE = { uri: 'file:///cache/clip.mp4', mimeType: 'video/mp4', durationSec: 5 };

let mediaStore;
let journalService;

function createMemoryStore() {
  const itemsById = new Map();
  let saveCount = 0;
  return {
    save: vi.fn(async (sessionId, kind) => {
      saveCount += 1;
      const item = { id: `item-${saveCount}`, sessionId, kind, createdAt: saveCount };
      itemsById.set(item.id, item);
      return item;
    }),
    list: async () => [...itemsById.values()],
    delete: async (id) => itemsById.delete(id),
  };
}

const captureClip = (sessionId) => journalService.captureItem(sessionId, 'video', () => CLIP_FILE);

/** Returns the function that ends the recording and resolves with its item. */
function startRecording(sessionId) {
  let resolveFile;
  const file = new Promise((resolve) => (resolveFile = resolve));
  const item = journalService.captureItem(sessionId, 'video', () => file);
  return () => {
    resolveFile(CLIP_FILE);
    return item;
  };
}

const listSessionIds = async () => (await journalService.listItems()).map((item) => item.sessionId);

beforeEach(() => {
  vi.clearAllMocks();
  mediaStore = createMemoryStore();
  journalService = new JournalService(mediaStore);
});

test('items are listed newest first', async () => {
  await captureClip('first');
  await captureClip('second');
  expect(await listSessionIds()).toEqual(['second', 'first']);
});

test('closing the camera without a photo saves nothing', async () => {
  expect(await journalService.captureItem('session', 'photo', () => null)).toBeNull();
  expect(mediaStore.save).not.toHaveBeenCalled();
});

describe('deleting the items of a session', () => {
  test('keeps the items and recordings of other sessions', async () => {
    await captureClip('saved');
    await captureClip('discarded');
    const finishRecording = startRecording('recording');

    await journalService.deleteSessionItems('discarded');
    await finishRecording();

    expect(await listSessionIds()).toEqual(['recording', 'saved']);
  });

  test('drops a clip that finishes afterwards, with its file', async () => {
    const finishRecording = startRecording('discarded');

    await journalService.deleteSessionItems('discarded');
    await finishRecording();

    expect(await listSessionIds()).toEqual([]);
    expect(deleteTemporaryFile).toHaveBeenCalledWith(CLIP_FILE.uri);
  });

  test('removes a clip whose save is in progress', async () => {
    const saveItem = mediaStore.save.getMockImplementation();
    mediaStore.save.mockImplementationOnce((...saveArguments) => {
      journalService.deleteSessionItems('discarded');
      return saveItem(...saveArguments);
    });

    await captureClip('discarded');

    expect(await listSessionIds()).toEqual([]);
  });

  test('does not affect a capture that starts later', async () => {
    await journalService.deleteSessionItems('restored');
    await captureClip('restored');
    expect(await listSessionIds()).toEqual(['restored']);
  });
});

describe('a clip that a full store refused', () => {
  beforeEach(async () => {
    mediaStore.save.mockRejectedValueOnce(new StorageFullError());
    await expect(captureClip('session')).rejects.toThrow(StorageFullError);
  });

  test('is listed as unsaved', () => {
    expect(journalService.listUnsavedCaptures()).toEqual([{ sessionId: 'session', kind: 'video' }]);
  });

  test('is saved once by two concurrent retries', async () => {
    await Promise.all([
      journalService.retryUnsavedCaptures(),
      journalService.retryUnsavedCaptures(),
    ]);

    expect(await listSessionIds()).toEqual(['session']);
    expect(journalService.listUnsavedCaptures()).toEqual([]);
  });

  test('is dropped with its session', async () => {
    await journalService.deleteSessionItems('session');

    expect(journalService.listUnsavedCaptures()).toEqual([]);
    expect(deleteTemporaryFile).toHaveBeenCalledWith(CLIP_FILE.uri);
  });
});
