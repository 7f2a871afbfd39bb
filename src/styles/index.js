export { useTheme } from 'react-native-paper'

export * from './metrics.js'
export * from './themes.js'
export * from './useStyles.js'
