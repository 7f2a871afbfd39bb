import { spawnSync } from 'node:child_process'
import { mkdirSync, readFileSync, rmSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import { run } from 'node:test'
import { spec as SpecReporter } from 'node:test/reporters'

import { globSync } from 'tinyglobby'

import { builtPreview } from './support/previewBuild.js'
import { launchChromium } from '../dev/chromium.js'
import { adminQuery } from '../dev/localPostgres.js'

const JEST_REPORT = 'build/jest.json'

async function checkPrerequisites() {
  try {
    await adminQuery('SELECT 1')
    await (await launchChromium()).close()
  } catch (error) {
    console.error(error.message)
    process.exit(1)
  }
}

async function runInNode(pattern, concurrency) {
  const counts = { passed: 0, failed: 0 }
  const count = (outcome) => (test) => (counts[outcome] += test.details.type === 'suite' && !test.details.error ? 0 : 1)
  const events = run({ files: globSync(pattern, { ignore: '**/node_modules/**' }).sort(), concurrency })
  events.on('test:pass', count('passed')).on('test:fail', count('failed'))
  for await (const text of events.compose(new SpecReporter())) process.stdout.write(text)
  return counts
}

function runInJest() {
  mkdirSync('build', { recursive: true })
  rmSync(JEST_REPORT, { force: true })
  spawnSync('npx', ['jest', '--json', `--outputFile=${JEST_REPORT}`], { stdio: 'inherit' })
  const report = JSON.parse(readFileSync(JEST_REPORT))
  return { passed: report.numPassedTests, failed: report.numFailedTests + report.numRuntimeErrorTestSuites }
}

await checkPrerequisites()
const results = [
  await runInNode(['{core,server,scripts,dev,test}/**/*.spec.js', '!test/journeys/**'], availableParallelism()),
  runInJest()
]
// Building sets NODE_ENV, which Jest must not inherit.
await builtPreview()
results.push(await runInNode('test/journeys/*.spec.js', Math.ceil(availableParallelism() / 2)))

const total = (outcome) => results.reduce((sum, counts) => sum + counts[outcome], 0)
console.log(`\n${total('passed')} passed, ${total('failed')} failed`)
process.exitCode = total('failed') > 0 ? 1 : 0
