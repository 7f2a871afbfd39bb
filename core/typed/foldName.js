import { plainMarks } from './plainMarks.js'

// Letters whose accent Unicode does not take apart.
const BASE_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' }

/** The key by which names are compared and searched: case, accents and spacing make no difference. */
export const foldName = (text) =>
  plainMarks(text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')).replace(
    /[ßæœøłđıς]/g,
    (letter) => BASE_LETTERS[letter]
  )
