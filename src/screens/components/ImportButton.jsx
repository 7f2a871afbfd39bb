import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button } from '../../ui/index.js'

export function ImportButton({ kind }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Button
      kind="outlined"
      icon="file-import-outline"
      label={t(`imports.titles.${kind}`)}
      onPress={() => navigation.navigate('Import', { kind })}
    />
  )
}
