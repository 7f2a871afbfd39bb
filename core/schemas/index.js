export * as fields from './fields.js'
export { fieldProblems, typedAs } from './fields.js'
export * from './records.js'
export * from './requests.js'
