import { createTurns } from '../inTurn.js'
import { pullChanges } from './pull.js'
import { putRecord } from './putRecord.js'

/** All traffic that changes one station's copy. `onRemoved` is called when the server says that we are no member. */
export function createStationSync({ api, copy, stationId, onRemoved }) {
  const path = `/stations/${stationId}`
  const pullInTurn = createTurns()
  let waitingPull = null

  async function whileMember(work) {
    try {
      return await work()
    } catch (error) {
      if (error.code === 'not_a_member') await onRemoved()
      throw error
    }
  }

  // A pull that is under way may have missed the latest change, so callers share the one after it.
  function pull() {
    waitingPull ??= pullInTurn(() => {
      waitingPull = null
      return whileMember(() => pullChanges({ api, copy, stationId }))
    })
    return waitingPull
  }

  // For the side effects of a save. If this fails, the regular poll fetches them.
  const pullQuietly = () => pull().catch(() => {})

  const write = (request, changesIn) =>
    whileMember(async () => {
      const askedInVersion = copy.version()
      const answer = await request()
      await copy.apply([changesIn(answer)], { askedInVersion })
      return answer
    })

  const asStation = (station) => ({ station })

  return {
    path,
    pull,
    profile: () => copy.head().station,
    readSetup: copy.readSetup,
    readShots: copy.readShots,

    /** `edit` is `{ base, edited }`, where `edited` has been through the kind's schema. */
    async saveRecord(kind, id, edit) {
      const result = await write(
        () => putRecord(api, `${path}/${kind}/${id}`, kind, edit),
        ({ record }) => ({ [kind]: { saved: [record] } })
      )
      if (kind === 'recipients') pullQuietly()
      return result
    },

    saveMany: (kind, rows) =>
      write(
        () => api.post(`${path}/imports`, { kind, rows }),
        ({ items }) => ({ [kind]: { saved: items } })
      ),

    async deleteRecord(kind, id) {
      // A site with shots only turns inactive, and just the feed can say which it was.
      await write(
        () => api.delete(`${path}/${kind}/${id}`),
        () => (kind === 'sites' ? {} : { [kind]: { deleted: [id] } })
      )
      if (kind !== 'shots') await pullQuietly()
    },

    changeStation: (changes) => write(() => api.patch(path, changes), asStation),

    changePasscode: (passcode) => write(() => api.put(`${path}/passcode`, { passcode }), asStation),

    async leave() {
      await whileMember(() => api.delete(`${path}/memberships/${copy.head().station.membershipId}`))
      await onRemoved()
    }
  }
}
