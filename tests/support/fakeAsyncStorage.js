// An in-memory AsyncStorage module for `vi.mock` or `jest.mock`.
export const storedValues = new Map();

export default {
  getItem: async (key) => storedValues.get(key) ?? null,
  getAllKeys: async () => [...storedValues.keys()],
  async multiSet(entries) {
    for (const [key, value] of entries) storedValues.set(key, value);
  },
  async removeItem(key) {
    storedValues.delete(key);
  },
};
