import { LIMITS } from './limits.js'

// No 0, O, 1, I, L, 2, Z, 5, S, 8, B, U or V: the code is read off screens and down phone lines.
const ALPHABET = '34679ACDEFHJKMNPQRTWXY'

/** `randomBelow(n)` gives an integer in 0 ≤ i < n. */
export const makeJoinCode = (randomBelow) =>
  Array.from({ length: LIMITS.joinCodeLength }, () => ALPHABET[randomBelow(ALPHABET.length)]).join('')

export const formatJoinCode = (code) => `${code.slice(0, 4)}-${code.slice(4)}`
