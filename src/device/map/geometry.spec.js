import { cornersOf, toPosition } from './geometry.js'

test('bounds that cross the date line are fitted as they are', () => {
  expect(cornersOf([179, 51, 183, 53])).toEqual({ sw: [179, 51], ne: [183, 53] })
})

test('a lone site opens with its surroundings', () => {
  expect(cornersOf([0, 0, 0, 0])).toEqual({ sw: [-0.01, -0.01], ne: [0.01, 0.01] })
})

test.each([
  [-75.123456, -75.123456],
  [183, -177],
  [-435, -75]
])('longitude %d on the map is %d on Earth', (onMap, lon) => {
  expect(toPosition([onMap, 40])).toEqual({ lat: 40, lon })
})
