import assert from 'node:assert/strict'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { test } from 'node:test'

import { checkForRelease, readBuildSettings } from './buildSettings.cjs'
import { inProject } from './tools.js'

const SERVER = 'https://mastline.example'

const settingsFrom = (env) => readBuildSettings(env, inProject('.env.example'))

test('with nothing set, a debug build uses the development server and has no map', () => {
  assert.deepEqual(settingsFrom({}), { MASTLINE_API_URL: 'http://localhost:4600', MASTLINE_MAPBOX_TOKEN: '' })
})

test("the environment wins over .env, of which only the app's own settings are read", (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'mastline-'))
  t.after(() => rmSync(folder, { recursive: true }))
  const file = join(folder, '.env')
  writeFileSync(file, 'MASTLINE_API_URL=https://old.example\nMASTLINE_MAPBOX_TOKEN=pk.saved\nMAIL_FROM=a@old.example')

  assert.deepEqual(readBuildSettings({ MASTLINE_API_URL: `${SERVER}/` }, file), {
    MASTLINE_API_URL: SERVER,
    MASTLINE_MAPBOX_TOKEN: 'pk.saved'
  })
})

test('a release needs an https server address', () => {
  for (const MASTLINE_API_URL of [undefined, 'http://mastline.example', 'mastline.example', 'https://a b']) {
    assert.throws(() => checkForRelease(settingsFrom({ MASTLINE_API_URL })), /needs MASTLINE_API_URL/)
  }
})

test('a release refuses a secret Mapbox token', () => {
  const settings = settingsFrom({ MASTLINE_API_URL: SERVER, MASTLINE_MAPBOX_TOKEN: 'sk.example' })
  assert.throws(() => checkForRelease(settings), /must be a public token/)
})

test("an iOS release must be signed for its server's domain", () => {
  const settings = settingsFrom({ MASTLINE_API_URL: `${SERVER}:8443` })
  assert.throws(() => checkForRelease(settings, 'localhost'), /pod install/)
  assert.doesNotThrow(() => checkForRelease(settings, 'mastline.example'))
})
