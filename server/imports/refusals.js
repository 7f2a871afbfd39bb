import { InputError, LIMITS } from '@mastline/core'

export const unreadable = (message) => new InputError('unreadable_file', message)

export const tooLarge = (message) => new InputError('too_large', message)

export const cutOff = () => unreadable('That file is cut off or damaged. Save or download it again.')

export const notAList = (what) => unreadable(`That ${what}. Choose a CSV, Excel (.xlsx), KML, KMZ or GPX file.`)

export const tooManyRows = () =>
  tooLarge(`That file has more than ${LIMITS.import.rows.toLocaleString('en')} rows. Keep only the rows you need.`)
