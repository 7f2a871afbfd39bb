// What a release stored must open in every later one: change a stored shape only with a new version and a migration.
const FORMAT = 'v1'

export const storageKey = (...parts) => [FORMAT, ...parts].join('/')

/** The values under these keys, in order; null where there is none. */
export async function readValues(storage, keys) {
  const texts = await storage.getMany(keys)
  return keys.map((key) => JSON.parse(texts[key]))
}

/** Writes all of the entries or none. */
export const writeValues = (storage, valuesByKey) =>
  storage.setMany(Object.fromEntries(Object.entries(valuesByKey).map(([key, value]) => [key, JSON.stringify(value)])))

export const keysUnder = async (storage, parent) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(`${parent}/`))
