import { SETUP_KINDS } from '@mastline/core'

import { createTurns } from '../inTurn.js'
import { keysUnder, readValues, storageKey, writeValues } from '../storage.js'
import { changeChunks, packChunk, unpackChunk } from './chunks.js'

const KINDS = [...SETUP_KINDS, 'shots']
// Reading in batches lets the screen draw between them.
const CHUNKS_PER_READ = 10

const perKind = (valueOf) => Object.fromEntries(KINDS.map((kind) => [kind, valueOf(kind)]))

const EMPTY_HEAD = { cursor: null, station: null, people: {}, chunkCounts: perKind(() => 0) }

/**
 * One station's data on this phone: a small head, which holds the cursor, and chunks of records.
 * A kind's chunks are read when it is first wanted, so Aim never waits for shots.
 */
export function createStationCopy({ storage, userId, stationId, storedHead, onChange }) {
  const headKey = storageKey(userId, 'stations', stationId)
  const chunksKey = storageKey(userId, 'records', stationId)
  const chunkKey = (kind, index) => `${chunksKey}/${kind}/${index}`
  const inTurn = createTurns()

  let head = storedHead ?? EMPTY_HEAD
  let chunks = perKind(() => null)
  let isErased = false
  let version = 0
  const deletedInVersion = new Map()

  async function load(kind) {
    if (chunks[kind]) return
    const keys = Array.from({ length: head.chunkCounts[kind] }, (_, index) => chunkKey(kind, index))
    const loaded = []
    while (keys.length > 0) {
      const batch = await readValues(storage, keys.splice(0, CHUNKS_PER_READ))
      loaded.push(...batch.map((stored) => unpackChunk(kind, stored)))
    }
    chunks[kind] = loaded
  }

  async function read(kinds) {
    if (kinds.some((kind) => !chunks[kind])) await inTurn(() => Promise.all(kinds.map(load)))
    return Object.fromEntries(kinds.map((kind) => [kind, [].concat(...chunks[kind])]))
  }

  function withChanges(state, changes, askedInVersion) {
    const { cursor = state.head.cursor, people = state.head.people, station: arrived } = changes
    const held = state.head.station
    const station = !held || arrived?.updatedAt > held.updatedAt ? arrived : held

    const changed = perKind((kind) => {
      if (!changes[kind]) return state.chunks[kind]
      const { saved = [], deleted = [] } = changes[kind]
      // An answer that was on its way while a record was deleted must not bring it back.
      const stillCurrent = saved.filter(({ id }) => !(deletedInVersion.get(id) > askedInVersion))
      for (const id of deleted) deletedInVersion.set(id, version)
      return changeChunks(kind, state.chunks[kind], { saved: stillCurrent, deleted })
    })
    const chunkCounts = perKind((kind) => changed[kind]?.length ?? state.head.chunkCounts[kind])
    return { head: { cursor, station, people, chunkCounts }, chunks: changed }
  }

  async function commit(next) {
    const writes = {}
    const topics = new Set()
    for (const kind of KINDS) {
      const topic = kind === 'shots' ? 'shots' : 'setup'
      if (next.head.chunkCounts[kind] !== head.chunkCounts[kind]) topics.add(topic)
      next.chunks[kind]?.forEach((chunk, index) => {
        if (chunk === chunks[kind]?.[index]) return
        writes[chunkKey(kind, index)] = packChunk(kind, chunk)
        topics.add(topic)
      })
    }
    if (next.head.station !== head.station || next.head.people !== head.people) topics.add('stations').add('setup')
    if (topics.size === 0 && next.head.cursor === head.cursor) return

    await writeValues(storage, { ...writes, [headKey]: next.head })
    head = next.head
    chunks = next.chunks
    for (const topic of topics) onChange(topic)
  }

  return {
    head: () => head,

    /** To be taken before a request, and passed to `apply` with its answer. */
    version: () => version,

    async readSetup() {
      const records = await read(SETUP_KINDS)
      return { ...records, station: head.station, people: head.people, isDownloaded: head.cursor !== null }
    },

    readShots: async () => (await read(['shots'])).shots,

    /** The only way in, for feed pages and save replies alike. With `isWhole`, the pages replace all that is held. */
    apply: (pages, { askedInVersion, isWhole = false }) =>
      inTurn(async () => {
        if (isErased) return
        version += 1
        if (!isWhole) await Promise.all(KINDS.filter((kind) => pages.some((page) => page[kind])).map(load))
        const start = isWhole ? { head: EMPTY_HEAD, chunks: perKind(() => []) } : { head, chunks }
        await commit(pages.reduce((state, page) => withChanges(state, page, askedInVersion), start))
      }),

    erase: () =>
      inTurn(async () => {
        isErased = true
        chunks = perKind(() => [])
        await storage.removeMany([headKey, ...(await keysUnder(storage, chunksKey))])
      })
  }
}
