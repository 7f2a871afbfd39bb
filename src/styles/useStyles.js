import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'

const sheets = { light: new Map(), dark: new Map() }

/** `makeStyles(theme)` runs once for each theme, however many components ask. */
export function useStyles(makeStyles) {
  const theme = useTheme()
  const made = sheets[theme.dark ? 'dark' : 'light']
  if (!made.has(makeStyles)) made.set(makeStyles, StyleSheet.create(makeStyles(theme)))
  return made.get(makeStyles)
}
