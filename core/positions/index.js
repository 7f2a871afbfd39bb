export { parseCoordinate } from './coordinate.js'
export * from './doubts.js'
export * from './position.js'
