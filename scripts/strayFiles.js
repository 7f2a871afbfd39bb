import { relative, sep } from 'node:path'

import { inProject } from './tools.js'

const NOT_FOR_PHONES = ['dev', 'server', 'test']

/** Those of a bundle's source files that must never reach a phone. */
export const strayFiles = (sources) =>
  sources.map((source) => relative(inProject(), source)).filter((path) => NOT_FOR_PHONES.includes(path.split(sep)[0]))
