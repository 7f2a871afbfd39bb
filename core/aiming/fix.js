import { distanceBetween } from './figures.js'

const STALE_AFTER_MS = 60_000
export const TYPED_POSITION_BACKGROUND_MS = 30 * 60_000

const POOR_ACCURACY_M = 50
const TYPED_POSITION_DRIFT_M = 200

export const isTyped = (position) => position.accuracyM === null

export const isStale = (ageMs) => ageMs > STALE_AFTER_MS

/** A typed position shows its age, and is never called stale. */
export const isStaleFix = (position, ageMs) => !isTyped(position) && isStale(ageMs)

export const isPoorAccuracy = (position) => position.accuracyM > POOR_ACCURACY_M

/** How far a fresh, accurate fix lies from a typed position, or null when that gives no reason to doubt it. */
export function typedPositionDriftM(typed, fix, fixAgeMs) {
  if (isStale(fixAgeMs) || isPoorAccuracy(fix)) return null
  const driftM = distanceBetween(typed, fix)
  return driftM > TYPED_POSITION_DRIFT_M ? driftM : null
}
