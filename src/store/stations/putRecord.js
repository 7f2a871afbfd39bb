import { changedFields, reapplyEdit } from '@mastline/core'

const MOST_CONFLICTS = 5

/**
 * Saves `edited`, which the user made from `base` (null for a new record). On a conflict, only the fields that this
 * user changed go on top of the newer record. Returns the stored record and the fields that someone else had changed.
 */
export async function putRecord(api, path, kind, { base, edited, touched }) {
  if (!base) {
    const first = await api.put(path, { ...edited, updatedAt: null })
    if (changedFields(kind, first, edited).length === 0) return { record: first, changedByOthers: [] }
    // An earlier try arrived although its reply was lost, and the user has changed something since.
    return putRecord(api, path, kind, { base: first, edited })
  }

  let newer = base
  for (let conflicts = 0; ; conflicts++) {
    try {
      const record = await api.put(path, reapplyEdit(kind, { base, edited, newer, touched }))
      return { record, changedByOthers: changedFields(kind, base, newer) }
    } catch (error) {
      if (error.code !== 'conflict' || conflicts === MOST_CONFLICTS) throw error
      newer = error.answer.record
    }
  }
}
