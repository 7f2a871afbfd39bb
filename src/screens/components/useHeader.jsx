import { useNavigation } from '@react-navigation/native'
import { useLayoutEffect, useRef } from 'react'

import { IconButton } from '../../ui/index.js'

/** Sets this screen's title, and the header's one button, `{ icon, label, onPress }`. */
export function useHeader({ title, action }) {
  const navigation = useNavigation()
  const { icon, label, onPress } = action || {}
  const latestPress = useRef(onPress)

  useLayoutEffect(() => {
    latestPress.current = onPress
  })

  useLayoutEffect(() => {
    const headerRight = () =>
      icon && <IconButton icon={icon} label={label} color="onHeader" onPress={() => latestPress.current()} />
    navigation.setOptions({ title, headerRight })
  }, [navigation, title, icon, label])
}
