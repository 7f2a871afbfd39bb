import { mkdirSync, rmSync, statSync } from 'node:fs'

import { DEBUG_API_URL, readBuildSettings } from './buildSettings.cjs'
import { strayFiles } from './strayFiles.js'
import { exitWith, inProject, PLATFORMS, readJson, readText, runTool } from './tools.js'

const EXAMPLE_API_URL = 'https://mastline.example'
const HERMESC = `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`

function checkContents(bundle) {
  const strays = strayFiles(readJson(`${bundle}.map`).sources)
  if (strays.length > 0) throw new Error(`${bundle} holds files that must not ship: ${strays.join(', ')}`)

  const apiUrl = readBuildSettings().MASTLINE_API_URL
  if (!readText(bundle).includes(`"${apiUrl}"`)) throw new Error(`${bundle} lacks the server's address, ${apiUrl}`)
}

async function bundleFor(platform) {
  const folder = `build/${platform}`
  const [bundle, bytecode] = [`${folder}/main.jsbundle`, `${folder}/main.hbc`]
  rmSync(inProject(folder), { recursive: true, force: true })
  mkdirSync(inProject(folder), { recursive: true })

  // As Gradle and Xcode do it: Hermes has no use for minified code.
  await runTool('.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`
  ])
  checkContents(bundle)
  await runTool(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle])
  console.log(`${bytecode}: ${(statSync(inProject(bytecode)).size / 1e6).toFixed(1)} MB`)
}

if (readBuildSettings().MASTLINE_API_URL === DEBUG_API_URL) {
  process.env.MASTLINE_API_URL = EXAMPLE_API_URL
  console.log(`MASTLINE_API_URL is not set, so these bundles point at ${EXAMPLE_API_URL} and serve only as a check.`)
}

for (const platform of PLATFORMS) await bundleFor(platform).catch(exitWith)
