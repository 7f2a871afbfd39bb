import { LIMITS } from '@mastline/core'

import { notAList, tooManyRows, unreadable } from '../refusals.js'
import { MOST_COLUMNS } from './sheet.js'
import { childText, descendants, htmlToText, parseXml } from './xml.js'

const notAPoint = (what) => ({ fault: { code: 'not_a_point', message: `This is ${what}, not a single point` } })

function placemarkPoint(placemark) {
  const points = descendants(placemark, 'Point')
  if (points.length > 1) return notAPoint('a group of points')
  if (points.length === 0)
    return notAPoint(descendants(placemark, 'Polygon').length > 0 ? 'an area' : 'a line or a note')

  const numbers = childText(points[0], 'coordinates').split(',')
  if (numbers.length <= 3) return { lon: numbers[0], lat: numbers[1] }
  return { fault: { code: 'position', message: 'The point has more numbers than a longitude, latitude and altitude' } }
}

const readPlacemark = (placemark) => ({
  ...placemarkPoint(placemark),
  description: htmlToText(childText(placemark, 'description')),
  data: new Map([
    ...descendants(placemark, 'Data').map((data) => [data.getAttribute('name'), childText(data, 'value')]),
    ...descendants(placemark, 'SimpleData').map((data) => [data.getAttribute('name'), data.textContent.trim()])
  ])
})

const readWaypoint = (waypoint) => ({
  lat: waypoint.getAttribute('lat'),
  lon: waypoint.getAttribute('lon'),
  description: childText(waypoint, 'desc') || childText(waypoint, 'cmt')
})

const PLACE_READERS = new Map([
  ['Placemark', readPlacemark],
  ['wpt', readWaypoint],
  ['rte', () => notAPoint('a route')],
  ['trk', () => notAPoint('a track')]
])

// Mapping programs write whole pages here, which is no reason to refuse the site.
const shortened = (text) => (text.length > LIMITS.notesLength ? `${text.slice(0, LIMITS.notesLength - 1)}…` : text)

/** One sheet from KML or GPX documents. Coordinates stay text, so that they are checked like typed ones. */
export function readPlaces(texts) {
  const roots = texts.map(parseXml)
  if (!roots.every(({ localName }) => ['kml', 'gpx'].includes(localName))) throw notAList('is another kind of XML file')

  const elements = roots
    .flatMap((root) => descendants(root, '*'))
    .filter(({ localName }) => PLACE_READERS.has(localName))
  if (elements.length > LIMITS.import.rows) throw tooManyRows()
  if (elements.length === 0) {
    throw unreadable('That map file holds no places. If it only links to an online map, export it again with its data.')
  }

  const places = elements.map((element) => PLACE_READERS.get(element.localName)(element))
  const dataNames = [...new Set(places.flatMap(({ data }) => [...(data?.keys() ?? [])]))].slice(0, MOST_COLUMNS)
  return {
    isMap: true,
    headers: ['Name', 'Latitude', 'Longitude', 'Description', ...dataNames],
    rows: places.map(({ lat = '', lon = '', description = '', data, fault }, index) => ({
      line: index + 1,
      cells: [
        childText(elements[index], 'name'),
        lat.trim(),
        lon.trim(),
        shortened(description),
        ...dataNames.map((name) => data?.get(name) ?? '')
      ],
      fault
    }))
  }
}
