import { feature, mesh } from 'topojson-client'
import unitedStates from 'us-atlas/counties-10m.json'
import world from 'world-atlas/countries-50m.json'

import { turnBetween } from '@mastline/core'

const UNITED_STATES = '840'
const ANTARCTICA = '010'
const GRID_PX = 64

const COLOURS = {
  light: { water: '#C5DFEA', land: '#F1F3F1', border: '#9AA7AD' },
  dark: { water: '#0F1A20', land: '#262C2F', border: '#5D686E' },
  satellite: { water: '#12303F', land: '#3F5236', border: '#C9CFB4' }
}

/** The atlas joins points across the date line, which a flat map would draw as a band around the world. */
function unwrap(ring) {
  let [[lastLon]] = ring
  return ring.map(([lon, lat]) => [(lastLon += turnBetween(lastLon, lon)), lat])
}

const polygonsOf = ({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates)

const countries = [
  ...feature(world, 'countries').features.filter(({ id }) => id !== UNITED_STATES && id !== ANTARCTICA),
  ...feature(unitedStates, 'nation').features
]

const bordersOf = (atlas, name) => mesh(atlas, atlas.objects[name], (one, other) => one !== other).coordinates

const sourceOf = (type, coordinates) => ({ type: 'geojson', data: { type, coordinates }, maxzoom: 10 })

const SOURCES = {
  'backdrop-land': sourceOf(
    'MultiPolygon',
    countries.flatMap(polygonsOf).map((rings) => rings.map(unwrap))
  ),
  'backdrop-counties': sourceOf('MultiLineString', bordersOf(unitedStates, 'counties')),
  'backdrop-states': sourceOf('MultiLineString', [
    ...bordersOf(unitedStates, 'states'),
    ...bordersOf(world, 'countries')
  ])
}

function backdropLayers(basemap) {
  const { water, land, border } = COLOURS[basemap]
  const layerOf = (source, type, paint) => ({ id: source, source, type, paint })
  return [
    { id: 'backdrop-water', type: 'background', paint: { 'background-color': water } },
    layerOf('backdrop-land', 'fill', { 'fill-color': land }),
    // Close up no border is in sight, and only the grid shows that the map moves.
    { id: 'backdrop-grid', type: 'background', minzoom: 11, paint: { 'background-pattern': 'grid' } },
    layerOf('backdrop-counties', 'line', { 'line-color': border, 'line-opacity': 0.4 }),
    layerOf('backdrop-states', 'line', { 'line-color': border, 'line-width': 1.5 })
  ]
}

/** The style names no glyph server, so MapLibre draws text with the browser's fonts. */
export const backdropStyle = (basemap) => ({ version: 8, sources: SOURCES, layers: backdropLayers(basemap) })

export function paintBackdrop(map, basemap) {
  for (const { id, paint } of backdropLayers(basemap)) {
    for (const [name, value] of Object.entries(paint)) map.setPaintProperty(id, name, value)
  }
}

export function gridSquare() {
  const pen = new OffscreenCanvas(GRID_PX, GRID_PX).getContext('2d')
  pen.strokeStyle = 'rgb(128 140 146 / 25%)'
  pen.strokeRect(0, 0, GRID_PX, GRID_PX)
  return pen.getImageData(0, 0, GRID_PX, GRID_PX)
}
