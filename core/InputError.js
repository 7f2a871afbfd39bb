/** Typed or pasted text that cannot be used. `message` names the cause in words fit for the user. */
export class InputError extends Error {
  constructor(code, message, details = {}) {
    super(message)
    this.name = 'InputError'
    this.code = code
    Object.assign(this, details)
  }

  /** One error for the `{ text, message }` problems of a pasted list, naming the first few. */
  static forList(problems) {
    const lines = problems.slice(0, 3).map(({ text, message }) => `“${text.slice(0, 80)}”: ${message}`)
    return new InputError('unusable_entries', lines.join('\n'))
  }
}

/** Runs a reader, and gives `{ value }`, or `{ error }` when it refuses the input. */
export function attempt(read, ...input) {
  try {
    return { value: read(...input) }
  } catch (error) {
    if (error instanceof InputError) return { error }
    throw error
  }
}
