/** Typed or pasted text that cannot be used. `message` names the cause in words fit for the user. */
export class InputError extends Error {
  constructor(code, message, details = {}) {
    super(message)
    this.name = 'InputError'
    this.code = code
    Object.assign(this, details)
  }
}
