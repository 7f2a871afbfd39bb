import { keepAwake } from './keepAwake.js'

// As on both platforms, the screen stays on while any tag is active.
const mockTags = new Set()
jest.mock('expo-modules-core', () => ({
  requireNativeModule: () => ({ activate: (tag) => mockTags.add(tag), deactivate: (tag) => mockTags.delete(tag) })
}))

test('the screen stays on until every hold is released', () => {
  const [releaseFirst, releaseSecond] = [keepAwake.hold(), keepAwake.hold()]
  releaseFirst()
  expect(mockTags.size).toBe(1)
  releaseSecond()
  expect(mockTags.size).toBe(0)
})
