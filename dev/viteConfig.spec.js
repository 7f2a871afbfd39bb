import assert from 'node:assert/strict'
import { it } from 'node:test'

import { build, mergeConfig } from 'vite'

import { previewConfig } from './viteConfig.js'

it('needs missing exports shimmed for expo-modules-core alone', async () => {
  const unshimmed = { logLevel: 'silent', build: { write: false, rolldownOptions: { shimMissingExports: false } } }
  const { errors } = await build(mergeConfig(previewConfig({ isProduction: true }), unshimmed)).catch((error) => error)
  const importers = new Set(errors.map(({ id }) => id.replace(/.*node_modules\/([^/]+).*/, '$1')))
  assert.deepEqual([...importers], ['expo-modules-core'])
})
