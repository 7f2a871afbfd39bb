import assert from 'node:assert/strict'

import { startJourneys } from '../support/journeys.js'
import { SMALL_PHONE, TABLET } from '../support/phone.js'
import { inspect } from './tour/inspect.js'
import { TOURS } from './tour/tours.js'

const { server, journey } = await startJourneys()

const DEVICES = {
  'a small phone with 200% text': { viewport: SMALL_PHONE, hasLargeText: true, colorScheme: 'light' },
  'a tablet in the dark': { viewport: TABLET, colorScheme: 'dark' }
}

for (const [device, options] of Object.entries(DEVICES)) {
  for (const [name, tour] of Object.entries(TOURS)) {
    journey(`the ${name} tour on ${device} finds no small target, clipped text or barrier`, async (openPhone) => {
      const faults = []
      let phone
      await tour({
        server,
        openPhone: async (given) => (phone = await openPhone({ ...given, ...options })),
        look: async (screen) => faults.push(...(await inspect(phone.page)).map((fault) => `${screen}: ${fault}`))
      })
      assert.deepEqual(faults, [])
    })
  }
}
