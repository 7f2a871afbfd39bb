import { setupServer } from 'msw/native'

import { accountHandlers } from './accounts.js'
import { messageHandlers } from './messages.js'
import { recordHandlers } from './records.js'
import { refusal, routesOn } from './routing.js'
import { stationHandlers } from './stations.js'
import { scenarioOn } from '../support/scenario.js'

const API_URL = 'https://mastline.test'

/** The API in memory, behind this process's `fetch`. Its `mail` is a sink with the mail catcher's interface. */
export function startStandIn() {
  const state = { users: new Map(), sessions: new Map(), codes: new Map(), stations: new Map() }
  const mail = {
    mails: [],
    refusedAddresses: new Set(),
    isFailing: false,
    signInCodeFor: (email) => state.codes.get(email)
  }
  const route = routesOn(API_URL, state)

  const msw = setupServer(
    ...accountHandlers(route, state),
    ...stationHandlers(route, state),
    ...recordHandlers(route),
    ...messageHandlers(route, state, mail),
    route('GET /geocode', {}, () => {
      throw refusal('geocoder_not_set_up')
    })
  )
  msw.listen({ onUnhandledRequest: 'error' })

  return {
    ...scenarioOn(API_URL, mail),
    /** Answers one route in another way from now on. */
    answer: (signature, answer) => msw.use(route(signature, {}, answer)),
    endSessions: () => state.sessions.clear(),
    close: () => msw.close()
  }
}
