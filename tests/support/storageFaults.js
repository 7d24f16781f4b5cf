import fakeAsyncStorage, { storedValues } from './fakeAsyncStorage';

export function replaceStoredValues(entries) {
  storedValues.clear();
  for (const [key, value] of entries) storedValues.set(key, value);
}

/** Runs `operation` while only its first `allowedWriteCount` values are written. Returns whether it failed. */
async function runWithWriteLimit(operation, allowedWriteCount) {
  const { multiSet, removeItem } = fakeAsyncStorage;
  const storageError = new Error('database or disk is full');
  let writeCount = 0;
  function countWrite() {
    writeCount += 1;
    if (writeCount > allowedWriteCount) throw storageError;
  }
  // Value by value, because multiSet is not atomic on iOS.
  fakeAsyncStorage.multiSet = async (entries) => {
    for (const entry of entries) {
      countWrite();
      await multiSet([entry]);
    }
  };
  fakeAsyncStorage.removeItem = async (key) => {
    countWrite();
    await removeItem(key);
  };
  try {
    await operation();
    return false;
  } catch (error) {
    if (error !== storageError) throw error;
    return true;
  } finally {
    Object.assign(fakeAsyncStorage, { multiSet, removeItem });
  }
}

/**
 * Runs `operation` once for each of its writes, from the same stored values, with that write failing.
 * Calls `verify` after each failure, and returns the number of writes.
 */
export async function failEachWrite(operation, verify) {
  const initialEntries = [...storedValues];
  let writeCount = 0;
  while (await runWithWriteLimit(operation, writeCount)) {
    await verify();
    replaceStoredValues(initialEntries);
    writeCount += 1;
  }
  return writeCount;
}
