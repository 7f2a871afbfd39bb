import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { optionsByName } from './byName.js'
import { usePickedRecords, usePicks, useStationData } from '../../store/index.js'
import { ChoiceTile, PickerBar, PickerTile } from '../../ui/index.js'

export function SiteAndUnitBar() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { units } = useStationData()
  const { site, unit } = usePickedRecords()
  const [, pick] = usePicks()
  const unitOptions = useMemo(() => optionsByName(units, t('common.none')), [units, t])

  return (
    <PickerBar>
      <PickerTile
        share={5}
        title={t('aim.site')}
        label={site?.name ?? t('aim.chooseSite')}
        onPress={() => navigation.navigate('SitePicker')}
      />
      {units.length > 0 && (
        <ChoiceTile
          share={3}
          title={t('aim.unit')}
          options={unitOptions}
          value={unit?.id ?? null}
          onChoose={(unitId) => pick({ unitId })}
        />
      )}
    </PickerBar>
  )
}
