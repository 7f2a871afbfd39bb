import { foldName } from '@mastline/core'

const LONGEST_HEADER = 120
const UNIT_WORDS = / (?:in )?(?:m|mtrs?|met(?:er|re)s?|ft|feet|optional|required)\b/g
const ABOVE_SEA = /\b(?:ground|gnd|elev|elevation|ele|altitude|alt|a?msl|asl|sea|terrain|haat)\b/

/** A header as plain words: "antennaHeight_(AGL)" is "antenna height agl". */
export const headerWords = (header) =>
  foldName(header.slice(0, LONGEST_HEADER).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/'s\b/g, '')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .replace(/above (?:the )?(?:ground|grade)(?: level)?/, 'agl')
    .trim()

/** The words that say what a column is, without those that say how it is measured. */
export const subjectWords = (header) => headerWords(header.replace(/\(s\)/i, '')).replace(UNIT_WORDS, '')

export const isElevation = (header) => ABOVE_SEA.test(headerWords(header))
