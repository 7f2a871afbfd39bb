import assert from 'node:assert/strict'
import { readdirSync } from 'node:fs'
import { test } from 'node:test'

import { collectLicences } from './collectLicences.js'
import { inProject, readJson } from './tools.js'

test('the licences that Settings shows are up to date', () => {
  assert.deepEqual(readJson('assets/licences.json'), collectLicences(), 'Run "node scripts/licences.js"')
})

test('every font has a licence', () => {
  const names = collectLicences().map(({ name }) => name.replace(' ', ''))
  for (const file of readdirSync(inProject('assets/fonts'))) assert.ok(names.includes(file.split('-')[0]), file)
})
