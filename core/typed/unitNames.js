import { foldName } from './foldName.js'
import { readLines } from './pastedList.js'
import * as field from '../schemas/fields.js'

/** A name a line, each once. A line that cannot be a name comes back as a `{ text, message }` problem. */
export function parseUnitNames(text) {
  const { lines, problems } = readLines(text)
  const names = new Map()

  for (const line of lines) {
    const { data: name, error } = field.name.safeParse(line.replace(/[,;]$/, ''))
    if (error) problems.push({ text: line, message: error.issues[0].message })
    else if (line.includes('\t')) problems.push({ text: line, message: 'Paste only the names, or import the table' })
    else if (!names.has(foldName(name))) names.set(foldName(name), name)
  }
  return { names: [...names.values()], problems }
}
