import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { formatHeight } from '@mastline/core'

import { useSettings, useStationData } from '../../store/index.js'
import { Button, Caption, Row } from '../../ui/index.js'
import { sortedByName } from '../components/byName.js'
import { RecordList } from '../components/RecordList.jsx'
import { useHeader } from '../components/useHeader.jsx'

const wordsOf = ({ name, notes }) => [name, notes]

export function UnitsScreen({ navigation }) {
  const { t } = useTranslation()
  const { units } = useStationData()
  const { heightUnit } = useSettings()
  const sorted = useMemo(() => sortedByName(units), [units])

  const pasteMany = {
    icon: 'playlist-plus',
    label: t('paste.units.title'),
    onPress: () => navigation.navigate('PasteList', { kind: 'units' })
  }
  useHeader({ title: t('screens.Units'), action: pasteMany })

  return (
    <RecordList
      kind="units"
      records={sorted}
      wordsOf={wordsOf}
      onAdd={() => navigation.navigate('UnitForm')}
      emptyAction={<Button kind="outlined" {...pasteMany} />}
      renderItem={({ id, name, mastHeightM, notes }) => (
        <Row
          title={name}
          detail={mastHeightM !== null && t('units.mast', { height: formatHeight(mastHeightM, heightUnit) })}
          onPress={() => navigation.navigate('UnitForm', { id })}
        >
          {notes !== '' && <Caption numberOfLines={1}>{notes}</Caption>}
        </Row>
      )}
    />
  )
}
