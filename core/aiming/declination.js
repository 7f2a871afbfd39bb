import { magvar } from 'magvar'

import { turnBetween, wrapDegrees } from './angles.js'

const NOTABLE_DRIFT_DEG = 1

/** Magnetic declination in degrees, east positive, from the World Magnetic Model (WMM2025, good until 2030). */
export const declinationAt = ({ lat, lon, altitudeM }, date) => magvar(lat, lon, (altitudeM ?? 0) / 1000, date)

/** The model's value amid a station's active sites, or null with none. At their median, so that one mistyped site cannot skew it. */
export function modelDeclination(sites, date) {
  const active = sites.filter((site) => site.active)
  if (active.length === 0) return null
  const median = (axis) => active.map((site) => site[axis]).sort((a, b) => a - b)[Math.floor(active.length / 2)]
  return Number(declinationAt({ lat: median('lat'), lon: median('lon') }, date).toFixed(1))
}

export const isDeclinationAdrift = (storedDeg, modelDeg) =>
  storedDeg !== null && modelDeg !== null && Math.abs(turnBetween(storedDeg, modelDeg)) > NOTABLE_DRIFT_DEG

/** A compass reading as a true heading. `declinationDeg` is the model's at the phone, never the station's. */
export const trueHeading = ({ headingDeg, north }, declinationDeg) =>
  wrapDegrees(north === 'true' ? headingDeg : headingDeg + declinationDeg)
