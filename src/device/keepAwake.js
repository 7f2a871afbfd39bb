import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

let holdCount = 0

export const keepAwake = {
  hold() {
    const tag = `hold-${++holdCount}`
    activateKeepAwakeAsync(tag)
    return () => {
      deactivateKeepAwake(tag)
    }
  }
}
