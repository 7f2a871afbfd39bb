import { randomInt } from 'node:crypto'
import { parseArgs } from 'node:util'

import { runFaults } from './run.js'

const PROBLEMS_SHOWN = 20

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: String(randomInt(1e6)) },
    operations: { type: 'string', default: '10000' }
  }
})
console.log(`Seed ${values.seed}, ${values.operations} operations`)

const { phones, faults, problems, deliveredMessages, failedMessages, duplicateMails } = await runFaults({
  seed: values.seed,
  operations: Number(values.operations)
})

console.log(`${phones} phones met ${Object.values(faults).reduce((sum, count) => sum + count)} faults:`)
for (const [name, count] of Object.entries(faults)) console.log(`${String(count).padStart(6)} ${name}`)
console.log(
  `Messages: ${deliveredMessages} delivered, ${failedMessages} shown as failed, ${duplicateMails} duplicate mails`
)

console.log([`${problems.length} problems`, ...problems.slice(0, PROBLEMS_SHOWN)].join('\n  '))
process.exitCode = problems.length > 0 ? 1 : 0
