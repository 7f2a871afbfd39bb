import '@rnmapbox/maps/setup-jest'

import { Camera, MapView, PointAnnotation, ShapeSource, SymbolLayer } from '@rnmapbox/maps'
import { act, renderAsync, screen } from '@testing-library/react-native'
import { NativeModules } from 'react-native'

import { createMapboxMap } from './createMapboxMap.jsx'

// Both platforms have this event, which the library's own mock leaves out.
NativeModules.RNMBXModule.EventTypes.MapLoadingError = 'maploadingerror'

const pointAt = (coordinates, properties) => ({ type: 'Feature', geometry: { type: 'Point', coordinates }, properties })

const NEAR = pointAt([-75.001, 40], { name: 'Near' })
const FAR = pointAt([-75.004, 40], { name: 'Far' })
const SITES = {
  id: 'sites',
  data: { type: 'FeatureCollection', features: [NEAR, FAR] },
  cluster: { radius: 40, maxZoom: 12 },
  layers: [{ id: 'pins', type: 'symbol', layout: { 'icon-image': 'antenna', 'text-field': ['get', 'name'] } }]
}

const [onPress, onPinMove] = [jest.fn(), jest.fn()]
const PROPS = {
  view: { center: { lat: 40, lon: -75 }, zoom: 9 },
  basemap: 'light',
  sources: [SITES],
  onPress,
  onPinMove
}

const query = jest.spyOn(MapView.prototype, 'queryRenderedFeaturesInRect')
let PhoneMap

const propsOf = (type) => screen.UNSAFE_getByType(type).props

const fire = (type, handler, payload) => act(async () => propsOf(type)[handler](payload))

async function show(props) {
  await renderAsync(<PhoneMap {...PROPS} {...props} />)
  await act(async () => screen.root.props.onLayout({ nativeEvent: { layout: { width: 360, height: 500 } } }))
}

function pressOn(...features) {
  query.mockResolvedValue({ type: 'FeatureCollection', features })
  return fire(MapView, 'onPress', pointAt([-75, 40], { screenPointX: 100, screenPointY: 200 }))
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks()
  PhoneMap = createMapboxMap('pk.example')
})

test('there is no map without a token', () => {
  expect(createMapboxMap('')).toBeNull()
})

test('the first map sets the token, then turns telemetry off', async () => {
  const { setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule
  expect(setAccessToken).not.toHaveBeenCalled()
  await show()
  expect(setAccessToken).toHaveBeenCalledWith('pk.example')
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false)
  expect(setAccessToken.mock.invocationCallOrder[0]).toBeLessThan(setTelemetryEnabled.mock.invocationCallOrder[0])
})

test.each(['onDidFinishLoadingMap', 'onMapIdle'])('labels show from %s until anything fails', async (onLoaded) => {
  await show()
  expect(propsOf(SymbolLayer).style).toMatchObject({ iconImage: 'antenna', textField: '' })
  await fire(MapView, 'onDidFinishLoadingStyle')
  await act(() => jest.advanceTimersByTimeAsync(10_000))
  await fire(MapView, onLoaded)
  expect(propsOf(SymbolLayer).style.textField).toEqual(['get', 'name'])
  await fire(MapView, 'onMapLoadingError')
  expect(propsOf(SymbolLayer).style.textField).toBe('')
  expect(propsOf(MapView).styleURL).toMatch('outdoors')
})

test.each([
  ['fails', () => fire(MapView, 'onMapLoadingError')],
  ['never answers', () => act(() => jest.advanceTimersByTimeAsync(6000))]
])('a plain style replaces one that %s, and the next basemap gets its own try', async (_title, loseStyle) => {
  await show()
  await loseStyle()
  await fire(MapView, 'onDidFinishLoadingMap')
  expect(JSON.parse(propsOf(MapView).styleJSON).sources).toEqual({})
  expect(propsOf(MapView).styleURL).toBeUndefined()
  expect(propsOf(SymbolLayer).style.textField).toBe('')

  await screen.rerenderAsync(<PhoneMap {...PROPS} basemap="satellite" />)
  expect(propsOf(MapView).styleURL).toMatch('satellite')
})

test('a press reports what is under the thumb, nearest first and each once', async () => {
  await show()
  await pressOn(FAR, NEAR, FAR)
  expect(query).toHaveBeenCalledWith([178, 78, 222, 122], [], ['pins'])
  expect(onPress.mock.lastCall).toMatchObject([{ lat: 40, lon: -75, features: [NEAR, FAR] }])
  await pressOn()
  expect(onPress).toHaveBeenLastCalledWith({ lat: 40, lon: -75, features: [] })
})

test('a press on a cluster zooms into it instead', async () => {
  jest.spyOn(ShapeSource.prototype, 'getClusterExpansionZoom').mockResolvedValue(11)
  await show()
  const setCamera = jest.spyOn(propsOf(Camera.type).ref.current, 'setCamera').mockReturnValue()
  await pressOn(pointAt([-75.002, 40], { cluster: true, cluster_id: 7, point_count: 2 }))
  expect(setCamera).toHaveBeenCalledWith(expect.objectContaining({ centerCoordinate: [-75.002, 40], zoomLevel: 11 }))
  expect(onPress).not.toHaveBeenCalled()
})

test('a dragged pin reports each move, and is left to the finger until it is dropped', async () => {
  await show({ pin: { lat: 40, lon: -75 } })
  await fire(PointAnnotation, 'onDragStart', pointAt([-75, 40]))
  await fire(PointAnnotation, 'onDrag', pointAt([-75.1, 40.2]))
  await screen.rerenderAsync(<PhoneMap {...PROPS} pin={onPinMove.mock.lastCall[0]} />)
  expect(propsOf(PointAnnotation).coordinate).toEqual([-75, 40])

  await fire(PointAnnotation, 'onDragEnd', pointAt([-75.1, 40.2]))
  expect(onPinMove).toHaveBeenNthCalledWith(2, { lat: 40.2, lon: -75.1 })
  expect(propsOf(PointAnnotation).coordinate).toEqual([-75.1, 40.2])
})
