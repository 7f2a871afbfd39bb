import { readdirSync } from 'node:fs'

import { inProject, readJson, readText } from './tools.js'

const FONTS = [
  { name: 'Roboto', version: '3.015', licence: 'OFL-1.1' },
  { name: 'Roboto Mono', version: '3.001', licence: 'OFL-1.1' },
  { name: 'Roboto Slab', version: '2.002', licence: 'Apache-2.0' }
]

const readNotice = (...path) =>
  readText(...path)
    .replaceAll('\r\n', '\n')
    .trim()

const describeFont = (font) => ({
  ...font,
  text: readNotice('assets/font-licences', `${font.name.replace(' ', '')}.txt`)
})

function describePackage(name) {
  const folder = `node_modules/${name}`
  const { version, license: licence } = readJson(folder, 'package.json')
  const notices = readdirSync(inProject(folder))
    .filter((file) => /^licen[cs]e/i.test(file))
    .sort()
    .map((file) => readNotice(folder, file))
  const text =
    notices.join('\n\n') || `Released under the ${licence} licence: https://spdx.org/licenses/${licence}.html`
  return { name, version, licence, text }
}

/** The licences of the app's and core's direct runtime dependencies, then of the fonts. */
export function collectLicences() {
  const dependencies = { ...readJson('package.json').dependencies, ...readJson('core/package.json').dependencies }
  const names = Object.keys(dependencies).filter((name) => !name.startsWith('@mastline/'))
  return [...names.sort().map(describePackage), ...FONTS.map(describeFont)]
}
