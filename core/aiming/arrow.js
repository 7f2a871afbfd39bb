import { turnBetween, wrapDegrees } from './angles.js'

// Android reports headings in steps of about 2°, so a narrower band could be stepped over.
const ON_TARGET_DEG = 2.5
const SETTLED_DEG = 0.1

/** The next frame's heading. Small differences, which are mostly noise, close slowly; a real turn is followed fast. */
export function easeHeading(shownDeg, sensedDeg) {
  const gapDeg = turnBetween(shownDeg, sensedDeg)
  if (Math.abs(gapDeg) < SETTLED_DEG) return sensedDeg
  return wrapDegrees(shownDeg + gapDeg * Math.min(0.5, 0.1 + Math.abs(gapDeg) / 150))
}

/** Where the arrow points on the screen, clockwise from straight ahead, and which way to turn: null when on target. */
export function arrowToward(bearingTrueDeg, headingTrueDeg) {
  const rotationDeg = turnBetween(headingTrueDeg, bearingTrueDeg)
  const isOnTarget = Math.abs(rotationDeg) < ON_TARGET_DEG
  return { rotationDeg, side: isOnTarget ? null : rotationDeg < 0 ? 'left' : 'right' }
}
