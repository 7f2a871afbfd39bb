import { existsSync, readdirSync, rmSync } from 'node:fs'

import { exitWith, inProject, PLATFORMS, readJson, runTool } from './tools.js'

const hasFile = (library, path) => existsSync(inProject('node_modules', library, path))

const nativeLibraries = Object.keys(readJson('package.json').dependencies).filter((name) => hasFile(name, 'android'))

async function askAutolinking(command, platform) {
  return JSON.parse(await runTool('.bin/expo-modules-autolinking', [command, '--json', '--platform', platform]))
}

/** Asks what Gradle and CocoaPods ask, and expects to hear of every library that has native code. */
async function checkAutolinking(platform) {
  const { dependencies } = await askAutolinking('react-native-config', platform)
  const { modules } = await askAutolinking('resolve', platform === 'ios' ? 'apple' : platform)
  const linked = [...Object.keys(dependencies), ...modules.map(({ packageName }) => packageName)]
  const unlinked = nativeLibraries.filter((name) => !linked.includes(name))
  if (unlinked.length > 0) throw new Error(`Not linked on ${platform}: ${unlinked.join(', ')}`)
}

async function generateCode(platform) {
  const folder = `build/codegen/${platform}`
  rmSync(inProject(folder), { recursive: true, force: true })
  await runTool('.bin/react-native', ['codegen', '--platform', platform, '--outputPath', folder])
  return readdirSync(inProject(folder), { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile())
}

async function check(platform) {
  await checkAutolinking(platform)
  const generated = await generateCode(platform)
  console.log(
    `${platform}: autolinking finds all ${nativeLibraries.length} libraries; codegen wrote ${generated.length} files`
  )
}

for (const platform of PLATFORMS) await check(platform).catch(exitWith)
