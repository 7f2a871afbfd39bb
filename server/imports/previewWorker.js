import { InputError } from '@mastline/core'

import { previewImport } from './preview.js'

/** A refusal goes back as data, because an error loses its code between threads. */
export default async function previewInWorker(task) {
  try {
    return { json: JSON.stringify(await previewImport(task)) }
  } catch (error) {
    if (!(error instanceof InputError)) throw error
    return { refusal: { code: error.code, message: error.message } }
  }
}
