import { InputError } from '../InputError.js'
import { readPair } from './pair.js'

const LINK = /\bgeo: ?\S+(?:, \S+)?|\bhttps?:\/\/[^\s<>]+|\b(?:[a-z\d-]{1,30}\.){1,4}[a-z]{2,5}\/[^\s<>]+/gi
const HOST = /^(?:https?:\/\/)?([^/?#:]*)/
const SHORT_LINK = /goo\.gl\/|g\.co\/|share\.google\/|maps\.apple\/p\/|\.org\/go\//i
const NOT_A_POSITION = ['empty', 'unreadable', 'one_coordinate', 'plus_code', 'grid', 'too_long']

function unescaped(text) {
  try {
    return decodeURIComponent(text.replace(/\+/g, ' '))
  } catch {
    throw new InputError('broken_link', 'That link is cut off. Copy it again')
  }
}

const parameter = (link, name) => unescaped(new RegExp(`[?&;#]${name}=([^&#]*)`).exec(link)?.[1] ?? '')

const parameters = (link, ...names) => names.map((name) => parameter(link, name))

/** The last match of a pattern, with its groups arranged by `template`. */
const lastMatch = (link, pattern, template = '$1, $2') => link.match(pattern)?.pop().replace(pattern, template)

function googlePlaces(link) {
  const path = /\/maps\/(?:place|search|dir)\/(.*?)(?:\/@|\/data=|\?|$)/.exec(link)?.[1] ?? ''
  return {
    pins: [
      lastMatch(link, /!3d(-?[\d.]+)!4d(-?[\d.]+)/g),
      unescaped(path.split('/').filter(Boolean).pop() ?? ''),
      // A named stop on a route, longitude first.
      lastMatch(link, /!2m2!1d(-?[\d.]+)!2d(-?[\d.]+)/g, '$2, $1'),
      ...parameters(link, 'destination', 'daddr', 'query', 'q')
    ],
    centres: [lastMatch(link, /@(-?[\d.]+),(-?[\d.]+)/g), ...parameters(link, 'center', 'll', 'viewpoint')]
  }
}

function applePlaces(link) {
  const [ll, ...labels] = parameters(link, 'll', 'q', 'address')
  return {
    // Apple drops a pin at `ll` only when the link also names it.
    pins: [...parameters(link, 'coordinate', 'destination', 'daddr', 'q'), labels.some(Boolean) && ll],
    centres: [ll, ...parameters(link, 'center', 'sll')]
  }
}

const openStreetMapPlaces = (link) => ({
  pins: [
    parameters(link, 'mlat', 'mlon').join(', '),
    parameter(link, 'route').split(';').pop(),
    ...parameters(link, 'to', 'query')
  ],
  centres: [lastMatch(link, /map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/g), parameters(link, 'lat', 'lon').join(', ')]
})

function geoPlaces(link) {
  const point = lastMatch(link, /^geo: ?([-+]?[\d.]+), ?([-+]?[\d.]+)/gi)
  const query = parameter(link, 'q')
  if (!query) return { pins: [point], centres: [] }
  // Android writes geo:0,0 when only the query matters.
  return { pins: [query], centres: [/[1-9]/.test(point) && point] }
}

// Other sites reuse these parameter names with the longitude first, so only known hosts are read.
const MAPS = [
  [/^geo$/, geoPlaces],
  [/(?:^|\.)google(?:\.[a-z]{2,3}){1,2}$/, googlePlaces],
  [/(?:^|\.)maps\.apple(?:\.com)?$/, applePlaces],
  [/(?:^|\.)(?:openstreetmap|osm)\.org$/, openStreetMapPlaces]
]

/** Null for a place given by name. In a link, a comma is never a decimal mark. */
function positionOf(place) {
  try {
    return readPair(place.replace(/^loc:|^.*(?:@| to:)|\(.*/g, '').replace(/,/g, ', '))
  } catch (error) {
    if (NOT_A_POSITION.includes(error.code)) return null
    throw error
  }
}

const firstPosition = (places) => places.filter(Boolean).reduce((found, place) => found ?? positionOf(place), null)

function readLink(link) {
  if (SHORT_LINK.test(link)) {
    throw new InputError('short_link', 'A short link holds no position. Open it, then copy the coordinates of the pin')
  }
  const host = HOST.exec(link.toLowerCase())[1]
  const [, placesIn] = MAPS.find(([pattern]) => pattern.test(host)) ?? []
  if (!placesIn) throw new InputError('unknown_link', 'Only Google, Apple and OpenStreetMap links can be read')

  const { pins, centres } = placesIn(link.replace(/%21/g, '!').replace(/%2c/gi, ','))
  const pin = firstPosition(pins)
  const position = pin ?? firstPosition(centres)
  if (!position)
    throw new InputError('no_position', 'That link holds no position. Drop a pin, then copy its coordinates')
  return { ...position, isViewCentre: !pin }
}

/** The last pin among the text's map links, else the last view's centre. Null when the text has no link. */
export function readLinks(text) {
  const positions = (text.match(LINK) ?? []).map((link) => readLink(link.replace(/[.,;)\]"']{1,3}$/, '')))
  return positions.filter(({ isViewCentre }) => !isViewCentre).pop() ?? positions.pop() ?? null
}
