import { limitProblem } from '@mastline/core'

function defaultsGained({ action, record, changes }) {
  if (action === 'add') return record.isDefault ? 1 : 0
  const change = changes.find(({ field }) => field === 'isDefault')
  return change ? change.to - change.from : 0
}

/** The message for each row that the station has no room for. Rows that start ticked get the room first. */
export function findOverLimit(kind, rows, stored) {
  const turn = (row) => (row.ticked ? Math.min(defaultsGained(row), 0) : 1)
  const writes = rows.filter(({ action }) => action === 'add' || action === 'update')
  const overLimit = new Map()
  let counts = { total: stored.length, defaults: stored.filter(({ isDefault }) => isDefault).length }

  for (const row of writes.sort((one, other) => turn(one) - turn(other))) {
    const next = {
      total: counts.total + (row.action === 'add' ? 1 : 0),
      defaults: counts.defaults + defaultsGained(row)
    }
    const message = limitProblem(kind, next)
    if (message) overLimit.set(row, message)
    else counts = next
  }
  return overLimit
}
