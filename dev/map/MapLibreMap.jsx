import { lazy, Suspense } from 'react'

const MapLibreView = lazy(async () => ({ default: (await import('./MapLibreView.jsx')).MapLibreView }))

/** The preview's stand-in for the phone's map. MapLibre and its backdrop load with the first map shown. */
export function MapLibreMap(props) {
  return (
    <Suspense>
      <MapLibreView {...props} />
    </Suspense>
  )
}
