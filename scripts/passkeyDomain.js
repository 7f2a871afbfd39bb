import { passkeyDomainOf, readBuildSettings } from './buildSettings.cjs'

// For the Podfile.
console.log(passkeyDomainOf(readBuildSettings()))
