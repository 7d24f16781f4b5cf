import { Buffer } from 'node:buffer';

import sum from 'lodash/sum';
import { vi } from 'vitest';

import fakeAsyncStorage from './fakeAsyncStorage';

export const listByteCounts = (entries) =>
  [...entries].map(([key, value]) => Buffer.byteLength(key + value));

/** Returns the bytes of the keys and values that `operation` writes. */
export async function measureWrittenBytes(operation) {
  const multiSet = vi.spyOn(fakeAsyncStorage, 'multiSet');
  await operation();
  const byteCount = sum(listByteCounts(multiSet.mock.calls.flatMap(([entries]) => entries)));
  multiSet.mockRestore();
  return byteCount;
}
