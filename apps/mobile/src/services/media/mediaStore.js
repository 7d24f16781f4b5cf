/**
 * Where the journal's photos and clips are kept. An entry file hands one to `registerApp`.
 * A MediaItem matches `mediaItemSchema`.
 *
 * @typedef {object} MediaStore
 * @property {(sessionId: string, kind: 'photo' | 'video', file: MediaFile) => Promise<MediaItem>} save
 *   Takes ownership of a temporary file. When it rejects, the file is still at `file.uri`.
 *   It rejects with StorageFullError when the device has no space left.
 * @property {() => Promise<MediaItem[]>} list Returns every item, in any order.
 * @property {(id: string) => Promise<void>} delete Removes an item and its file. Ignores an unknown id.
 * @property {(id: string) => Promise<string | null>} uri
 *   Returns a URI to show, play or share, or null when the file is missing.
 *
 * @typedef {{ uri: string, mimeType: string, durationSec?: number }} MediaFile
 */

export class StorageFullError extends Error {
  name = 'StorageFullError';

  constructor(cause) {
    super('The device has no space left for the media file', { cause });
  }
}
