import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps'
import { lazy, Suspense } from 'react'

import { MapboxMap } from './MapboxMap.jsx'

/** The phone's map, or null with no token, since Android crashes on a map that has none. */
export function createMapboxMap(accessToken) {
  if (!accessToken) return null

  // Mapbox starts with the first map, not at launch. Turning telemetry off needs the token in place.
  const StartedMap = lazy(async () => {
    await setAccessToken(accessToken)
    setTelemetryEnabled(false)
    return { default: MapboxMap }
  })

  return function PhoneMap(props) {
    return (
      <Suspense>
        <StartedMap {...props} />
      </Suspense>
    )
  }
}
