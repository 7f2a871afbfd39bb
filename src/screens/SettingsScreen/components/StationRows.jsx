import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { usePicks, useStationData } from '../../../store/index.js'
import { PickerRow, Row, SectionHeading } from '../../../ui/index.js'
import { optionsByName } from '../../components/byName.js'

export function StationRows() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { station, units } = useStationData()
  const [picks, pick] = usePicks()

  return (
    <>
      <SectionHeading title={t('tabs.Station')} />
      <PickerRow
        icon="van-utility"
        title={t('settings.defaultUnit')}
        options={optionsByName(units, t('settings.lastUsedUnit'))}
        value={units.find(({ id }) => id === picks.defaultUnitId)?.id ?? null}
        onChoose={(defaultUnitId) => pick({ defaultUnitId, unitId: defaultUnitId ?? picks.unitId })}
      />
      <Row
        icon="swap-horizontal"
        title={t('screens.SwitchStation')}
        detail={station.name}
        onPress={() => navigation.navigate('SwitchStation')}
      />
    </>
  )
}
