import { View } from 'react-native'
import { TextInput } from 'react-native-paper'

import { step, useStyles } from '../../styles/index.js'
import { Caption } from '../Text.jsx'

/** The line under an input: its error, or else its hint. */
export function FieldNote({ error, hint }) {
  const styles = useStyles(makeStyles)
  if (!error && !hint) return null
  return (
    <Caption role={error ? 'alert' : undefined} color={error ? 'error' : 'onSurfaceVariant'} style={styles.note}>
      {error || hint}
    </Caption>
  )
}

/** An underlined input, tied to no form. `end` is a control that sits beside it. */
export function TextBox({ label, error, hint, isInvalid = Boolean(error), isTall, end, ...input }) {
  const styles = useStyles(makeStyles)
  return (
    <View>
      <View style={styles.line}>
        <TextInput
          label={label}
          aria-label={label}
          error={isInvalid}
          style={styles.input}
          contentStyle={isTall && styles.tall}
          {...input}
        />
        {end}
      </View>
      <FieldNote error={error} hint={hint} />
    </View>
  )
}

/** For text that the keyboard must not "correct". */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false, autoComplete: 'off' }

const makeStyles = ({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: step(1) },
  input: { flex: 1, minWidth: 0, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  tall: { minHeight: step(20) },
  note: { paddingHorizontal: step(2), paddingTop: step(0.5) }
})
