import { magvar } from 'magvar'

import { turnBetween, wrapDegrees } from './angles.js'

const NOTABLE_DRIFT_DEG = 1

/** Magnetic declination in degrees, east positive, from the World Magnetic Model (WMM2025, good until 2030). */
export const declinationAt = ({ lat, lon, altitudeM }, date) => magvar(lat, lon, (altitudeM ?? 0) / 1000, date)

/** The model's value for a station, or null with no active site. The median, so that one mistyped site cannot skew it. */
export function modelDeclination(sites, date) {
  const values = sites.filter(({ active }) => active).map((site) => declinationAt(site, date))
  if (values.length === 0) return null
  return Number(values.sort((a, b) => a - b)[Math.floor(values.length / 2)].toFixed(1))
}

export const isDeclinationAdrift = (storedDeg, modelDeg) =>
  storedDeg !== null && modelDeg !== null && Math.abs(turnBetween(storedDeg, modelDeg)) > NOTABLE_DRIFT_DEG

/** A compass reading as a true heading. `declinationDeg` is the model's at the phone, never the station's. */
export const trueHeading = ({ headingDeg, north }, declinationDeg) =>
  wrapDegrees(north === 'true' ? headingDeg : headingDeg + declinationDeg)
