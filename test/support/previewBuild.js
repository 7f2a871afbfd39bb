import { rmSync } from 'node:fs'
import { mkdtemp } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { build } from 'vite'

import { previewConfig } from '../../dev/viteConfig.js'

/** The folder of a production build of the preview. Child processes inherit it rather than build again. */
export async function builtPreview() {
  if (process.env.MASTLINE_PREVIEW_BUILD) return process.env.MASTLINE_PREVIEW_BUILD
  const outDir = await mkdtemp(join(tmpdir(), 'mastline-preview-'))
  process.once('exit', () => rmSync(outDir, { recursive: true }))
  await build(previewConfig({ isProduction: true, outDir }))
  process.env.MASTLINE_PREVIEW_BUILD = outDir
  return outDir
}
