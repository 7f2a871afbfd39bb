import { execFile } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { promisify } from 'node:util'

export const PLATFORMS = ['android', 'ios']

export const inProject = (...parts) => join(import.meta.dirname, '..', ...parts)

export const readText = (...parts) => readFileSync(inProject(...parts), 'utf8')

export const readJson = (...parts) => JSON.parse(readText(...parts))

/** Runs a program from node_modules in the project's root, and returns what it printed. */
export async function runTool(path, args) {
  const options = { cwd: inProject(), maxBuffer: Infinity }
  const { stdout } = await promisify(execFile)(inProject('node_modules', path), args, options)
  return stdout
}

/** Ends a script with what went wrong, in place of a stack trace. */
export function exitWith(error) {
  console.error(error.stderr || error.stdout || error.message)
  process.exit(1)
}
