/** Space, in steps of 8 dp. */
export const step = (count) => count * 8

export const TOUCH_TARGET = step(6)
export const TWO_PANE_WIDTH = 760

/** Keeps lines and forms readable on a tablet. */
export const READING_COLUMN = { width: '100%', maxWidth: step(80), alignSelf: 'center' }
