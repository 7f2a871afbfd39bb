/** The part of AsyncStorage that the app uses. While `isFull` is set, writes fail. */
export function createMemoryStorage(initial = {}) {
  const values = new Map(Object.entries(initial))
  return {
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),

    async setMany(entries) {
      if (this.isFull) throw new Error('The disk is full')
      for (const [key, value] of Object.entries(entries)) values.set(key, value)
    },

    async removeMany(keys) {
      for (const key of keys) values.delete(key)
    }
  }
}
