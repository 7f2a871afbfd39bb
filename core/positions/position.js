import { InputError } from '../InputError.js'
import { readLinks } from './links.js'
import { readPair } from './pair.js'

const LONGEST_LINK = 4000

/** A position as typed or pasted. `isViewCentre` tells that a link had no pin, only the centre of its map. */
export function readPosition(text) {
  if (text.length > LONGEST_LINK) throw new InputError('too_long', 'That is too long to be a position or a map link')
  return readLinks(text) ?? { ...readPair(text), isViewCentre: false }
}

export function parsePosition(text) {
  const { lat, lon } = readPosition(text)
  return { lat, lon }
}
