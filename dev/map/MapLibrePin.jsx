import { Marker } from 'maplibre-gl'
import { useEffect, useState } from 'react'

import pinUrl from '../../assets/map/pin.svg?inline'
import { toPosition } from '../../src/device/map/geometry.js'

function createMarker() {
  const element = Object.assign(new Image(), { src: pinUrl, alt: 'Pin', draggable: false })
  element.dataset.testid = 'map-pin'
  // As on the phone, a tap on the pin is not a press on the map beneath it.
  element.addEventListener('click', (click) => click.stopPropagation())
  return new Marker({ element, anchor: 'bottom', draggable: true })
}

export function MapLibrePin({ map, position: { lat, lon }, onMove }) {
  const [marker] = useState(createMarker)

  useEffect(() => {
    marker.setLngLat([lon, lat])
  }, [marker, lat, lon])

  useEffect(() => {
    marker.addTo(map)
    return () => marker.remove()
  }, [marker, map])

  useEffect(() => {
    const reportMove = () => onMove(toPosition(marker.getLngLat().toArray()))
    const subscriptions = ['drag', 'dragend'].map((event) => marker.on(event, reportMove))
    return () => subscriptions.forEach(({ unsubscribe }) => unsubscribe())
  }, [marker, onMove])

  return null
}
