import { useEffect, useEffectEvent, useMemo, useState } from 'react'

import { declinationAt, easeHeading, trueHeading } from '@mastline/core'

import { useDevice } from '../../device/DeviceContext.js'

const FRAME_MS = 33

/** The phone's smoothed heading from true north, as `{ headingDeg, isPoor }`; null while the compass is silent. */
export function useTrueHeading({ position: { lat, lon }, problem }, isLive) {
  const { compass, clock } = useDevice()
  const [heading, setHeading] = useState(null)
  const declinationDeg = useMemo(() => declinationAt({ lat, lon }, new Date(clock.now())), [lat, lon, clock])
  const madeTrue = useEffectEvent((reading) => trueHeading(reading, declinationDeg))
  // The compass needs the location permission, so it starts again when that changes.
  const isDenied = problem === 'denied'

  useEffect(() => {
    if (!isLive) return
    let sensed, shownDeg, cancelFrame

    // Frames run on a timer, as a phone held still stops sending readings before the arrow has caught up.
    function frame() {
      shownDeg = easeHeading(shownDeg ?? sensed.headingDeg, sensed.headingDeg)
      setHeading({ headingDeg: shownDeg, isPoor: sensed.isPoor })
      cancelFrame = shownDeg === sensed.headingDeg ? null : clock.after(FRAME_MS, frame)
    }

    const stop = compass.watch((reading) => {
      sensed = { headingDeg: madeTrue(reading), isPoor: reading.isPoor }
      if (!cancelFrame) frame()
    })
    return () => {
      stop()
      cancelFrame?.()
      setHeading(null)
    }
  }, [compass, clock, isLive, isDenied])

  return heading
}
