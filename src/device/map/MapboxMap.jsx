import { Camera, Images, MapView } from '@rnmapbox/maps'
import { useRef, useState } from 'react'
import { StyleSheet } from 'react-native'

import {
  cornersOf,
  isCluster,
  nearestFirst,
  thumbBoxAt,
  toCoordinates,
  toPosition,
  VIEW_PADDING_DP
} from './geometry.js'
import { MapboxPin } from './MapboxPin.jsx'
import { MapboxSource } from './MapboxSource.jsx'
import { useBasemap } from './useBasemap.js'
import antenna from '../../../assets/map/antenna.png'

const IMAGES = { antenna }
const ZOOM_IN_MS = 400

const PADDING = {
  paddingTop: VIEW_PADDING_DP,
  paddingRight: VIEW_PADDING_DP,
  paddingBottom: VIEW_PADDING_DP,
  paddingLeft: VIEW_PADDING_DP
}

const cameraFor = ({ bounds, center, zoom }) =>
  bounds
    ? { bounds: cornersOf(bounds), padding: PADDING }
    : { centerCoordinate: toCoordinates(center), zoomLevel: zoom }

export function MapboxMap({ view, basemap, sources = [], pin, onPinMove, onPress, accessibilityLabel }) {
  const map = useRef(null)
  const camera = useRef(null)
  const sourceHandles = useRef({})
  const [openingCamera] = useState(() => cameraFor(view))
  const { showsText, styleProps } = useBasemap(basemap)

  // Asked source by source, as Mapbox does not say which one a feature came from.
  async function featuresWithin({ top, left, bottom, right }) {
    const bySource = sources.map(async ({ id, layers }) => {
      const layerIds = layers.map((layer) => layer.id)
      const { features } = await map.current.queryRenderedFeaturesInRect([top, left, bottom, right], [], layerIds)
      return features.map((feature) => ({ ...feature, source: id }))
    })
    return (await Promise.all(bySource)).flat()
  }

  async function zoomInto({ source, ...cluster }) {
    const zoomLevel = await sourceHandles.current[source]?.getClusterExpansionZoom(cluster)
    const centerCoordinate = cluster.geometry.coordinates
    camera.current?.setCamera({ centerCoordinate, zoomLevel, animationDuration: ZOOM_IN_MS })
  }

  async function handlePress({ geometry, properties }) {
    const pressed = toPosition(geometry.coordinates)
    const box = thumbBoxAt(properties.screenPointX, properties.screenPointY)
    const features = nearestFirst(await featuresWithin(box), pressed)
    if (isCluster(features[0])) await zoomInto(features[0])
    else onPress?.({ ...pressed, features })
  }

  return (
    <MapView
      {...styleProps}
      ref={map}
      style={styles.map}
      accessibilityLabel={accessibilityLabel}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      // Otherwise the tab pager takes a sideways pan for itself on Android.
      requestDisallowInterceptTouchEvent
      onPress={handlePress}
    >
      <Camera ref={camera} defaultSettings={openingCamera} />
      <Images images={IMAGES} />
      {sources.map((source) => (
        <MapboxSource key={source.id} {...source} showsText={showsText} handles={sourceHandles} />
      ))}
      {pin && <MapboxPin position={pin} onMove={onPinMove} />}
    </MapView>
  )
}

const styles = StyleSheet.create({ map: { flex: 1 } })
