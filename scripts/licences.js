import { writeFileSync } from 'node:fs'

import { collectLicences } from './collectLicences.js'
import { inProject } from './tools.js'

const licences = collectLicences()
writeFileSync(inProject('assets/licences.json'), `${JSON.stringify(licences, null, 2)}\n`)
console.log(`Wrote ${licences.length} licences to assets/licences.json`)
