import assert from 'node:assert/strict'
import { test } from 'node:test'

import { strayFiles } from './strayFiles.js'
import { inProject } from './tools.js'

test('a bundle may hold the app, core and libraries, and nothing from dev/, server/ or test/', () => {
  const allowed = ['index.js', 'core/index.js', 'src/device/clock.js', 'node_modules/some-library/dev/index.js']
  const strays = ['dev/map/backdrop.js', 'server/main.js', 'test/support/database.js']
  assert.deepEqual(strayFiles([...allowed, ...strays].map((path) => inProject(path))), strays)
})
