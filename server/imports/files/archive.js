import { unzipSync } from 'fflate'

import { InputError, LIMITS } from '@mastline/core'

import { cutOff, tooLarge } from '../refusals.js'

const TOO_LARGE = `That file unpacks to more than ${LIMITS.import.unpackedBytes / 2 ** 20} MB. Save the list alone in a new file.`

/** The files of a ZIP archive whose paths match, by path. None is unpacked past the size that it declares. */
export function unpack(bytes, wantedPaths) {
  let unpackedBytes = 0
  function filter({ name, size, originalSize }) {
    unpackedBytes += Math.max(size, originalSize)
    if (unpackedBytes > LIMITS.import.unpackedBytes) throw tooLarge(TOO_LARGE)
    return wantedPaths.test(name) && !name.startsWith('__MACOSX/')
  }

  try {
    return unzipSync(bytes, { filter })
  } catch (error) {
    throw error instanceof InputError ? error : cutOff()
  }
}
