import { StatusBar, useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'

import { Icon } from './Icon.jsx'
import { PromptsProvider } from './Prompts.jsx'
import { THEMES } from '../styles/index.js'

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> }

/** `choice` is 'light', 'dark' or 'system'. Dialogs render here, so they see only the contexts above it. */
export function ThemedRoot({ choice, children }) {
  const systemScheme = useColorScheme()
  return (
    <PaperProvider theme={THEMES[choice] ?? THEMES[systemScheme] ?? THEMES.light} settings={PAPER_SETTINGS}>
      <StatusBar barStyle="light-content" />
      <PromptsProvider>{children}</PromptsProvider>
    </PaperProvider>
  )
}
