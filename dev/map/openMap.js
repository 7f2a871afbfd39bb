import { Map as MapLibre, setWorkerUrl } from 'maplibre-gl'
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url'
import 'maplibre-gl/dist/maplibre-gl.css'

import { backdropStyle, gridSquare } from './backdrop.js'
import antennaUrl from '../../assets/map/antenna@2x.png?inline'
import { cornersOf, toCoordinates, VIEW_PADDING_DP } from '../../src/device/map/geometry.js'

setWorkerUrl(workerUrl)

const antenna = Object.assign(new Image(), { src: antennaUrl })
await antenna.decode()

function cameraOptions({ bounds, center, zoom }) {
  if (!bounds) return { center: toCoordinates(center), zoom }
  const { sw, ne } = cornersOf(bounds)
  return { bounds: [sw, ne], fitBoundsOptions: { padding: VIEW_PADDING_DP } }
}

export function openMap(container, { view, basemap, accessibilityLabel }) {
  const map = new MapLibre({
    ...cameraOptions(view),
    container,
    style: backdropStyle(basemap),
    locale: { 'Map.Title': accessibilityLabel },
    attributionControl: false,
    dragRotate: false,
    maxPitch: 0
  })
  map.touchZoomRotate.disableRotation()
  map.keyboard.disableRotation()
  map.once('style.load', () => {
    map.addImage('antenna', antenna, { pixelRatio: 2 })
    map.addImage('grid', gridSquare())
  })
  // Journeys ask the map what it drew, and where.
  map.once('idle', () => Object.assign(container, { map }))
  return map
}
