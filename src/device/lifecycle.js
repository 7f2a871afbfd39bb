import { AppState } from 'react-native'

// iOS is 'inactive' under a system prompt or Control Centre, with the app still on screen.
const isInFront = (state) => state !== 'background'

export const lifecycle = {
  watch(listener) {
    let wasInFront = isInFront(AppState.currentState)
    const subscription = AppState.addEventListener('change', (state) => {
      if (isInFront(state) === wasInFront) return
      wasInFront = isInFront(state)
      listener(wasInFront)
    })
    return () => subscription.remove()
  }
}
