export const layersOf = (sources) =>
  sources.flatMap(({ id, layers }) => layers.map((layer) => ({ ...layer, source: id })))

const designOf = (sources) => JSON.stringify(sources.map(({ data, ...design }) => design))

const clusterOptions = ({ radius, maxZoom }) => ({
  cluster: true,
  clusterRadius: radius,
  clusterMaxZoom: maxZoom
})

function replaceSources(map, drawn, wanted) {
  for (const { id } of layersOf(drawn)) map.removeLayer(id)
  for (const { id } of drawn) map.removeSource(id)
  for (const { id, data, cluster } of wanted) {
    map.addSource(id, { type: 'geojson', data, ...(cluster && clusterOptions(cluster)) })
  }
  for (const layer of layersOf(wanted)) map.addLayer(layer)
}

/** Takes the map from the sources that it has drawn to those wanted, in place when only features changed. */
export function redrawSources(map, drawn, wanted) {
  if (designOf(drawn) !== designOf(wanted)) return replaceSources(map, drawn, wanted)
  const changed = wanted.filter(({ data }, index) => data !== drawn[index].data)
  for (const { id, data } of changed) map.getSource(id).setData(data)
}
