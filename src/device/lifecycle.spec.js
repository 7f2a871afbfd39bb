import { AppState } from 'react-native'

import { lifecycle } from './lifecycle.js'

test("reports leaving and returning once each, and ignores iOS's inactive state", () => {
  const changes = []
  const stop = lifecycle.watch((isInFront) => changes.push(isInFront))
  const [, enter] = AppState.addEventListener.mock.lastCall
  for (const state of ['inactive', 'active', 'inactive', 'background', 'inactive', 'active']) enter(state)
  expect(changes).toEqual([false, true])

  stop()
  expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalled()
})
