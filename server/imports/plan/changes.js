import { randomUUID } from 'node:crypto'

import { changedFields, recordSchemas } from '@mastline/core'

import { AXES } from '../fields.js'
import { metresApart, SAME_POINT_M } from './matching.js'

// A tenth of a foot is 3 cm, so a height written in feet comes back up to half of that out.
const SAME_HEIGHT_M = 0.016

const isBlank = (value) => value === null || value.length === 0

const valueOf = (record, field) => (field === 'position' ? { lat: record.lat, lon: record.lon } : record[field])

/** The row's values that should replace the record's. A blank clears a field only in that record's own exported row. */
function valuesToApply({ id, values }, record) {
  const applies = ([key, value]) => {
    if (isBlank(value)) return id === record.id
    if (AXES.includes(key)) return metresApart(values, record) > SAME_POINT_M
    return !key.endsWith('HeightM') || record[key] === null || Math.abs(value - record[key]) > SAME_HEIGHT_M
  }
  return Object.fromEntries(Object.entries(values).filter(applies))
}

/** `{ action, record, changes }` for a sound reading and the stored record that it matches, if any. */
export function planChange(kind, reading, before) {
  const schema = recordSchemas[kind]
  if (!before) return { action: 'add', record: { id: randomUUID(), ...schema.parse(reading.values) }, changes: [] }

  const after = schema.parse({ ...before, ...valuesToApply(reading, before) })
  const changes = changedFields(kind, before, after).map((field) => ({
    field,
    from: valueOf(before, field),
    to: valueOf(after, field)
  }))
  return {
    action: changes.length > 0 ? 'update' : 'same',
    record: { id: before.id, ...after, updatedAt: before.updatedAt },
    changes
  }
}
