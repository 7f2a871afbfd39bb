import chardet from 'chardet'
import iconv from 'iconv-lite'

import { notAList, unreadable } from '../refusals.js'
import { unpack } from './archive.js'
import { readDelimited } from './delimited.js'
import { readPlaces } from './places.js'
import { readWorkbook } from './workbook.js'

const ZIP_SIGNATURE = 'PK\x03\x04'
const OTHER_SIGNATURES = [
  [/^(?:\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF.{4}WEBP|.{4}ftyp(?:hei|mif|avif))/s, () => notAList('is a picture')],
  [/^%PDF-/, () => unreadable('That is a PDF. Copy its table into a spreadsheet, and import that.')],
  [
    /^\xd0\xcf.\xe0/s,
    () => unreadable('That is an old or password-protected Office file. Save it as .xlsx or CSV, with no password.')
  ]
]
// eslint-disable-next-line no-control-regex
const NEVER_IN_TEXT = /[\x01-\x06]/
const OTHER_TEXT_FORMAT = /^[\s[]*(?:\{\\rtf|\{\s*"|<(?:!doctype html|html|table)\b)/i
const XML_START = /^\s*<(?:[?!]|kml\b|gpx\b)/

function decode(bytes) {
  try {
    return iconv.decode(bytes, chardet.detect(bytes))
  } catch {
    throw unreadable('The text in that file cannot be read. Save it again as UTF-8.')
  }
}

function readMap(texts, kind) {
  const sheet = readPlaces(texts)
  if (kind !== 'sites') throw unreadable(`A map file holds sites, not ${kind}. Choose a CSV or Excel (.xlsx) file.`)
  return [sheet]
}

function readArchive(bytes, kind) {
  const files = unpack(bytes, /\.(?:xml|rels|kml)$/i)
  if (files['xl/workbook.xml']) return readWorkbook(files)

  const texts = Object.keys(files).flatMap((path) => (/\.kml$/i.test(path) ? decode(files[path]) : []))
  if (texts.length === 0) throw notAList('is another kind of document or archive')
  return readMap(texts, kind)
}

/** The sheets that a file holds, or for plain text the ways to split it. The format is told from the content. */
export async function readSheets(bytes, kind) {
  const signature = bytes.toString('latin1', 0, 12)
  if (signature.startsWith(ZIP_SIGNATURE)) return readArchive(bytes, kind)
  for (const [pattern, refusal] of OTHER_SIGNATURES) if (pattern.test(signature)) throw refusal()

  const text = decode(bytes)
  if (NEVER_IN_TEXT.test(text) || OTHER_TEXT_FORMAT.test(text)) throw notAList('is not a table')
  return XML_START.test(text) ? readMap([text], kind) : readDelimited(text)
}
