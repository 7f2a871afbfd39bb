import { shotsFromColumns, shotsToColumns } from '@mastline/core'

// Sized so that a chunk of the largest records that the schemas allow stays under 2 MB, Android's limit for one value.
const RECORDS_PER_CHUNK = { sites: 200, units: 500, recipients: 500, shots: 500 }

export const packChunk = (kind, records) => (kind === 'shots' ? shotsToColumns(records) : records)

export const unpackChunk = (kind, stored) => (kind === 'shots' ? shotsFromColumns(stored) : stored)

/**
 * The chunks after a change. A record stays in the chunk that it first went into, and a chunk that did not change is
 * returned as it was, so a change costs a write of only the chunks it touched.
 */
export function changeChunks(kind, chunks, { saved, deleted }) {
  const arrivals = new Map(saved.map((record) => [record.id, record]))
  const deletedIds = new Set(deleted)

  function newest(held) {
    const arrival = arrivals.get(held.id)
    arrivals.delete(held.id)
    return arrival?.updatedAt > held.updatedAt ? arrival : held
  }

  const changed = chunks.map((chunk) => {
    if (!chunk.some(({ id }) => arrivals.has(id) || deletedIds.has(id))) return chunk
    const kept = chunk.filter(({ id }) => !deletedIds.has(id)).map(newest)
    return chunk.every((record, index) => record === kept[index]) ? chunk : kept
  })

  const size = RECORDS_PER_CHUNK[kind]
  const tail = arrivals.size > 0 && changed.at(-1)?.length < size ? changed.pop() : []
  const unplaced = [...tail, ...arrivals.values()]
  for (let start = 0; start < unplaced.length; start += size) changed.push(unplaced.slice(start, start + size))
  return changed
}
