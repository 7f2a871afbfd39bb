import { readdirSync, readFileSync } from 'node:fs'

import { i18n } from './index.js'

const source = readdirSync('src', { recursive: true })
  .filter((path) => /(?<!\.spec)\.jsx?$/.test(path))
  .map((path) => readFileSync(`src/${path}`, 'utf8'))
  .join('\n')

const keysIn = (wording, prefix = '') =>
  Object.entries(wording).flatMap(([name, value]) =>
    typeof value === 'string' ? prefix + name.replace(/_(one|other)$/, '') : keysIn(value, `${prefix}${name}.`)
  )

const defined = keysIn(i18n.getResourceBundle('en', 'translation'))
const asked = [...source.matchAll(/\bt\(\s*(['`])(.+?)\1/g)].map(
  ([, , key]) => new RegExp(`^${key.replace(/\$\{.+?\}/g, '\\w+')}$`)
)

it('has wording for every key that the app asks for', () => {
  expect(asked.length).toBeGreaterThan(200)
  expect(asked.filter((pattern) => !defined.some((key) => pattern.test(key)))).toEqual([])
})

it('has no wording that the app never asks for', () => {
  expect(defined.filter((key) => !asked.some((pattern) => pattern.test(key)))).toEqual([])
})
