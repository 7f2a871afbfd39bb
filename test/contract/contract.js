import { after, describe } from 'node:test'

import { accessContract } from './access.js'
import { messagesContract } from './messages.js'
import { recordsContract } from './records.js'

/** What the app relies on, asked alike of the real server and of the stand-in that the screen tests use. */
export const describeContract = (name, api) =>
  describe(name, () => {
    after(() => api.close())
    for (const contract of [accessContract, recordsContract, messagesContract]) contract(api)
  })
