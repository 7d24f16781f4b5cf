import { del, get, keys, setMany } from 'idb-keyval';

// AsyncStorage is localStorage in a browser, which holds about 5 MB. IndexedDB has no such limit.
export const largeValueStorage = {
  getItem: get,
  multiSet: setMany,
  removeItem: del,
  getAllKeys: keys,
};
