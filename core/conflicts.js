import { canEditShot } from './permissions.js'
import { recordSchemas } from './schemas/index.js'

// Half of one position and half of another is a place that nobody meant.
const LINKED_KEYS = { position: ['lat', 'lon'], outcome: ['outcome', 'failureReason'] }

function fieldsOf({ shape }) {
  const fields = {}
  for (const key of Object.keys(shape)) {
    const field = Object.keys(LINKED_KEYS).find((name) => LINKED_KEYS[name].includes(key)) ?? key
    fields[field] = LINKED_KEYS[field] ?? [key]
  }
  return fields
}

const KEYS_BY_FIELD = Object.fromEntries(
  Object.entries(recordSchemas).map(([kind, schema]) => [kind, fieldsOf(schema)])
)

/** The writable fields in which two versions of a record differ. */
export function changedFields(kind, before, after) {
  const differs = (key) => JSON.stringify(before[key]) !== JSON.stringify(after[key])
  return Object.keys(KEYS_BY_FIELD[kind]).filter((field) => KEYS_BY_FIELD[kind][field].some(differs))
}

/** `newer`, with only the user's fields laid on top: those that `edited` changed from `base`, and any `touched`. */
export function reapplyEdit(kind, { base, edited, newer, touched = [] }) {
  const keys = [...changedFields(kind, base, edited), ...touched].flatMap((field) => KEYS_BY_FIELD[kind][field])
  return { ...newer, ...Object.fromEntries(keys.map((key) => [key, edited[key]])) }
}

/** What a save does to the stored record: 'write', 'repeat' (nothing), or the code of the API error that refuses it. */
export function judgeSave(kind, stored, incoming, userId) {
  if (!stored) return 'write'
  if (stored.deleted) return 'record_deleted'
  if (kind === 'shots' && !canEditShot(stored, userId)) return 'forbidden'
  if (!incoming.updatedAt || changedFields(kind, stored, incoming).length === 0) return 'repeat'
  return incoming.updatedAt === stored.updatedAt ? 'write' : 'conflict'
}
