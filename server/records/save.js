import { judgeSave, limitProblem } from '@mastline/core'

import { createShotAdder } from './newShots.js'
import { allRecords, findRecords } from './read.js'
import { replaceOnSites } from './siteAddresses.js'
import { lockStation, writeRecords } from './statements.js'
import { ApiError, invalidField } from '../http/errors.js'

const withoutFlag = ({ deleted, ...record }) => record

function refuseOverLimit(kind, counts) {
  const message = limitProblem(kind, counts)
  if (message) throw new ApiError('limit_reached', { message })
}

async function settleRecipients(tx, member, written, storedById) {
  const all = await allRecords(tx, member.stationId, 'recipients')
  refuseOverLimit('recipients', { total: all.length, defaults: all.filter(({ isDefault }) => isDefault).length })

  for (const { id, email } of written) {
    if (all.some((other) => other.email === email && other.id !== id)) {
      throw invalidField('email', `${email} is already on the list`)
    }
    const formerEmail = storedById.get(id)?.email
    if (formerEmail && formerEmail !== email) await replaceOnSites(tx, member, formerEmail, email)
  }
}

/** Saves all of the records or none, and returns them as stored. */
export const saveRecords = (db, member, kind, records) =>
  db.transaction(async (tx) => {
    const { stationId, userId } = member
    await lockStation(tx, stationId)
    const ids = records.map(({ id }) => id)
    const storedById = new Map((await findRecords(tx, stationId, kind, ids)).map((stored) => [stored.id, stored]))

    const toWrite = []
    const repeated = []
    for (const record of records) {
      const stored = storedById.get(record.id)
      const verdict = judgeSave(kind, stored, record, userId)
      if (verdict === 'write') toWrite.push(record)
      else if (verdict === 'repeat') repeated.push(withoutFlag(stored))
      else throw new ApiError(verdict, verdict === 'conflict' ? { beside: { record: withoutFlag(stored) } } : {})
    }

    const written = await writeRecords(tx, member, kind, toWrite)
    if (kind === 'recipients') {
      await settleRecipients(tx, member, written, storedById)
    } else if (kind !== 'shots' && written.some(({ id }) => !storedById.has(id))) {
      const counts = await tx.row(`SELECT count(*)::int AS total FROM ${kind} WHERE station_id = $1 AND NOT deleted`, [
        stationId
      ])
      refuseOverLimit(kind, counts)
    }
    return [...written, ...repeated]
  })

export function createRecordSaver(db) {
  const addShot = createShotAdder(db)

  return async (member, kind, record) => {
    try {
      // A new shot has no limit to check and nothing to conflict with, so it needs no transaction.
      const added = kind === 'shots' && (await addShot(member, record))
      return added || (await saveRecords(db, member, kind, [record]))[0]
    } catch (error) {
      throw error.constraint === 'shot_site' ? invalidField('siteId', 'That site is not in this station') : error
    }
  }
}
