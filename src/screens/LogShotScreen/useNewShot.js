import { useState } from 'react'

import { aimReading, isStaleFix } from '@mastline/core'

import { useDevice } from '../../device/DeviceContext.js'
import { usePickedRecords, usePicks, usePositionActions } from '../../store/index.js'

/** A shot at the place and time that the form opened, to the picked site, and how that position stood. */
export function useNewShot() {
  const { clock, randomId } = useDevice()
  const { currentPosition } = usePositionActions()
  const [{ id, position, openedAt }] = useState(() => ({
    id: randomId(),
    position: currentPosition(),
    openedAt: clock.now()
  }))
  const [picks] = usePicks()
  // A site deleted while the form is open is still the one that was aimed at.
  const { site = picks.site, unit } = usePickedRecords()

  const { lat, lon, accuracyM, fixedAt } = position
  const { bearing, distanceM } = aimReading(position, site)
  const ageMs = openedAt - fixedAt
  return {
    truck: { position, ageMs, isStale: isStaleFix(position, ageMs) },
    shot: {
      id,
      siteId: site.id,
      unitId: unit?.id ?? null,
      lat,
      lon,
      accuracyM,
      bearingTrueDeg: bearing && Number(bearing.trueDeg.toFixed(4)),
      distanceM: Number(distanceM.toFixed(1)),
      takenAt: new Date(openedAt).toISOString()
    }
  }
}
