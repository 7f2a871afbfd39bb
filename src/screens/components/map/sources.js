import { lonBeside } from './views.js'

// Fixed colours, as they must show on the light, dark and satellite maps alike.
const GREEN = '#1B9E4B'
const RED = '#E0322A'
const SLATE = '#37474F'
const WHITE = '#FFFFFF'
const BEAM = '#E08A00'

// A handful of shots can be told apart even across a whole region.
const FEW_SHOTS = 30
const REGION_ZOOM = 6
const STREET_ZOOM = 13

const collection = (features) => ({ type: 'FeatureCollection', features })

const point = ({ lat, lon }, properties) => ({
  type: 'Feature',
  properties,
  geometry: { type: 'Point', coordinates: [lon, lat] }
})

const dot = (id, filter, radius, color, ring) => ({
  id,
  type: 'circle',
  filter,
  paint: {
    'circle-radius': radius,
    'circle-color': color,
    'circle-stroke-color': ring.color,
    'circle-stroke-width': ring.width
  }
})

const IS_CLUSTER = ['has', 'point_count']
const outcomeIs = (outcome) => ['==', ['get', 'outcome'], outcome]

// A failure is a ring and a success a smaller disc, so they differ without colour and both show at one spot.
const SHOT_LAYERS = [
  dot('failed-shots', outcomeIs('failed'), 7, WHITE, { color: RED, width: 4 }),
  dot('successful-shots', outcomeIs('success'), 6, GREEN, { color: WHITE, width: 1.5 }),
  dot('shot-clusters', IS_CLUSTER, ['step', ['get', 'point_count'], 14, 100, 18, 1000, 22], SLATE, {
    color: WHITE,
    width: 2
  }),
  {
    id: 'shot-counts',
    type: 'symbol',
    filter: IS_CLUSTER,
    layout: { 'text-field': ['get', 'point_count_abbreviated'], 'text-size': 13, 'text-allow-overlap': true },
    paint: { 'text-color': WHITE }
  }
]

const SITE_LAYERS = [
  {
    id: 'site-names',
    type: 'symbol',
    layout: { 'text-field': ['get', 'name'], 'text-size': 12, 'text-anchor': 'top', 'text-offset': [0, 0.3] },
    paint: { 'text-color': SLATE, 'text-halo-color': WHITE, 'text-halo-width': 2 }
  },
  {
    id: 'site-pins',
    type: 'symbol',
    layout: {
      'icon-image': 'antenna',
      'icon-anchor': 'bottom',
      'icon-allow-overlap': true,
      'icon-ignore-placement': true
    },
    paint: { 'icon-opacity': ['case', ['get', 'active'], 1, 0.5] }
  }
]

const PATH_LAYERS = [{ id: 'path-line', type: 'line', paint: { 'line-color': BEAM, 'line-width': 2 } }]

export const sitesSource = (sites) => ({
  id: 'sites',
  data: collection(sites.map((site) => point(site, { name: site.name, active: site.active }))),
  layers: SITE_LAYERS
})

export const shotsSource = (shots) => ({
  id: 'shots',
  data: collection(shots.map((shot) => point(shot, { shotId: shot.id, outcome: shot.outcome }))),
  cluster: { radius: 36, maxZoom: shots.length > FEW_SHOTS ? STREET_ZOOM : REGION_ZOOM },
  layers: SHOT_LAYERS
})

/** The line from a shot to its site. It is empty when either is missing, or when they are one point. */
export function pathSource(shot, site) {
  const hasLength = shot && site && (shot.lat !== site.lat || shot.lon !== site.lon)
  const coordinates = hasLength && [
    [shot.lon, shot.lat],
    [lonBeside(shot, site), site.lat]
  ]
  const lines = hasLength ? [{ type: 'Feature', properties: {}, geometry: { type: 'LineString', coordinates } }] : []
  return { id: 'path', data: collection(lines), layers: PATH_LAYERS }
}
