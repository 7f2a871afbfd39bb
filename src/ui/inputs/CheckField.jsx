import { useController } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import { ChoiceRow } from '../Row.jsx'

export function CheckField({ control, name, label, hint }) {
  const { field } = useController({ control, name })
  return (
    <ChoiceRow
      role="checkbox"
      title={label}
      detail={hint}
      isChosen={field.value}
      onPress={() => field.onChange(!field.value)}
      style={styles.inForm}
    />
  )
}

const styles = StyleSheet.create({ inForm: { paddingHorizontal: 0, paddingVertical: 0, borderBottomWidth: 0 } })
