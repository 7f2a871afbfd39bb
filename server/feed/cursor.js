import * as z from 'zod'

// Shots have a place of their own, so that sites and units need never queue behind a long shot history.
export const writeCursor = ({ epoch, setupChange, shotChange }) => `${epoch}.${setupChange}.${shotChange}`

function readCursor(text) {
  const [epoch, setupChange, shotChange] = text.split('.')
  return { epoch, setupChange: Number(setupChange), shotChange: Number(shotChange) }
}

export const cursorSchema = z
  .string()
  .regex(/^(\w{1,32}\.\d{1,15}\.\d{1,15})?$/, 'Not a cursor from this server')
  .transform((text) => (text ? readCursor(text) : undefined))
