import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { paintBackdrop } from './backdrop.js'
import { MapLibrePin } from './MapLibrePin.jsx'
import { openMap } from './openMap.js'
import { handlePress } from './press.js'
import { redrawSources } from './sources.js'

const NO_SOURCES = []

export function MapLibreView({ view, basemap, sources = NO_SOURCES, pin, onPinMove, onPress, accessibilityLabel }) {
  const container = useRef(null)
  const drawnSources = useRef(NO_SOURCES)
  const [opening] = useState({ view, basemap, accessibilityLabel })
  const [hasRoom, setHasRoom] = useState(false)
  const [map, setMap] = useState(null)

  useEffect(() => {
    // A map on a hidden screen has no size to fit its view to.
    if (!hasRoom) return
    const opened = openMap(container.current, opening)
    opened.once('style.load', () => setMap(opened))
    return () => opened.remove()
  }, [hasRoom, opening])

  useEffect(() => {
    if (map) paintBackdrop(map, basemap)
  }, [map, basemap])

  useEffect(() => {
    if (!map) return
    redrawSources(map, drawnSources.current, sources)
    drawnSources.current = sources
  }, [map, sources])

  useEffect(
    () => map?.on('click', (click) => handlePress(click, sources, onPress)).unsubscribe,
    [map, sources, onPress]
  )

  return (
    <View
      ref={container}
      testID="map"
      style={styles.map}
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setHasRoom(true)}
    >
      {map && pin && <MapLibrePin map={map} position={pin} onMove={onPinMove} />}
    </View>
  )
}

const styles = StyleSheet.create({ map: { flex: 1 } })
