import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SETUP_KINDS } from '@mastline/core'

import { useDevice } from '../../../device/DeviceContext.js'
import { useFetchExport } from '../../../store/index.js'
import { MenuDialog, Row } from '../../../ui/index.js'
import { KIND_ICONS } from '../../components/kindIcons.js'
import { useAction } from '../../components/useAction.js'

const EXPORTS = [
  ['sites', 'csv'],
  ['sites', 'kml'],
  ['units', 'csv'],
  ['recipients', 'csv']
]

export function TransferRows() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { files } = useDevice()
  const fetchExport = useFetchExport()
  const [menu, setMenu] = useState(null)
  const [share, isExporting] = useAction(async (kind, format) => files.share(await fetchExport(kind, format)))

  const importMenu = {
    title: t('screens.Import'),
    items: SETUP_KINDS.map((kind) => ({
      icon: KIND_ICONS[kind],
      title: t(`imports.titles.${kind}`),
      onPress: () => navigation.navigate('Import', { kind })
    }))
  }
  const exportMenu = {
    title: t('exports.title'),
    items: EXPORTS.map(([kind, format]) => ({
      icon: KIND_ICONS[kind],
      title: t(`exports.files.${kind}.${format}`),
      onPress: () => share(kind, format)
    }))
  }

  return (
    <>
      <Row
        icon="file-import-outline"
        title={importMenu.title}
        detail={t('imports.detail')}
        onPress={() => setMenu(importMenu)}
      />
      <Row
        icon="file-export-outline"
        title={exportMenu.title}
        detail={isExporting ? t('exports.busy') : t('exports.detail')}
        onPress={() => setMenu(exportMenu)}
      />
      {menu && <MenuDialog {...menu} onClose={() => setMenu(null)} />}
    </>
  )
}
