import { distanceBetween, foldName, SAME_PLACE_M } from '@mastline/core'

/** Less than this is a spreadsheet's rounding, not a move. */
export const SAME_POINT_M = 0.1

export const keyOf = ({ name, email }) => email ?? foldName(name)

/** Units and recipients have no position, and so are never apart. */
export const metresApart = (one, other) => (one.lat === undefined ? 0 : distanceBetween(one, other))

export function groupBy(items, keyOfItem) {
  const groups = new Map()
  for (const item of items) {
    const key = keyOfItem(item)
    if (!groups.has(key)) groups.set(key, [])
    groups.get(key).push(item)
  }
  return groups
}

/** The stored record that each reading is about. Surer rules go first, and a record matches once. */
export function matchRecords(readings, stored) {
  const storedById = new Map(stored.map((record) => [record.id, record]))
  const storedByKey = groupBy(stored, keyOf)
  const readingsByKey = groupBy(readings, ({ values }) => keyOf(values))
  const matches = new Map()
  const unmatched = new Set(stored)

  const within = (limitM) => (reading, namesakes) =>
    namesakes.find((record) => unmatched.has(record) && metresApart(reading.values, record) <= limitM)
  const rules = [
    // A row copied to start a new record brings the id along, so the one that kept the name goes first.
    ({ id }, namesakes) => id && namesakes.find((record) => record.id === id),
    ({ id }) => storedById.get(id),
    within(SAME_POINT_M),
    within(SAME_PLACE_M),
    (_reading, namesakes, rowsOfName) => namesakes.length === 1 && rowsOfName.length === 1 && namesakes[0]
  ]

  for (const rule of rules) {
    for (const [key, rowsOfName] of readingsByKey) {
      for (const reading of rowsOfName) {
        const record = !matches.has(reading) && rule(reading, storedByKey.get(key) ?? [], rowsOfName)
        if (unmatched.delete(record)) matches.set(reading, record)
      }
    }
  }
  return matches
}

/** For each unmatched reading that repeats another's name and place, that other. */
export function findRepeats(readings, matches) {
  const repeats = new Map()
  for (const rowsOfName of groupBy(readings, ({ values }) => keyOf(values)).values()) {
    const originals = rowsOfName.filter((reading) => matches.has(reading))
    for (const reading of rowsOfName.filter((reading) => !matches.has(reading))) {
      const original = originals.find(({ values }) => metresApart(values, reading.values) <= SAME_PLACE_M)
      if (original) repeats.set(reading, original)
      else originals.push(reading)
    }
  }
  return repeats
}
