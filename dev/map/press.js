import { layersOf } from './sources.js'
import { isCluster, nearestFirst, thumbBoxAt, toPosition } from '../../src/device/map/geometry.js'

function featuresAround(map, point, sources) {
  const { top, left, bottom, right } = thumbBoxAt(point.x, point.y)
  const box = [
    [left, top],
    [right, bottom]
  ]
  return map
    .queryRenderedFeatures(box, { layers: layersOf(sources).map(({ id }) => id) })
    .map(({ type, id, geometry, properties, source }) => ({ type, id, geometry, properties, source }))
}

async function expandCluster(map, { source, geometry, properties }) {
  const zoom = await map.getSource(source).getClusterExpansionZoom(properties.cluster_id)
  map.easeTo({ center: geometry.coordinates, zoom })
}

export function handlePress({ target: map, point, lngLat }, sources, onPress) {
  const pressed = toPosition(lngLat.toArray())
  const features = nearestFirst(featuresAround(map, point, sources), pressed)
  return isCluster(features[0]) ? expandCluster(map, features[0]) : onPress?.({ ...pressed, features })
}
