import { LIMITS } from '../limits.js'

const BULLET = /^(?:[•◦▪●○■‣·]\s*|(?:[-–—*+]|\(?\d{1,3}[.)])(?:\s+|$))/
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g

/** The lines of a pasted list, without bullets, numbering and blanks, or the problem that it is too long. */
export function readLines(text) {
  if (text.length > LIMITS.bodyBytes) {
    const message = 'That is too much to paste here. Import it as a file'
    return { lines: [], problems: [{ text: `${text.slice(0, 40)}…`, message }] }
  }
  const lines = text.replace(INVISIBLE, '').split(/[\n\r\v\f\u0085\u2028\u2029]/)
  return { lines: lines.map((line) => line.trim().replace(BULLET, '')).filter(Boolean), problems: [] }
}
