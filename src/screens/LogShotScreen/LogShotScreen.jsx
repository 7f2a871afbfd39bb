import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { isTyped } from '@mastline/core'

import { ShotForm } from './components/ShotForm.jsx'
import { useNewShot } from './useNewShot.js'
import { useStationData } from '../../store/index.js'
import { ChoiceTile, PickerBar } from '../../ui/index.js'
import { optionsByName } from '../components/byName.js'
import { PositionNotices, typedAgeText } from '../components/PositionNotices.jsx'
import { ShotFacts } from '../components/ShotFacts.jsx'
import { SiteAndUnitBar } from '../components/SiteAndUnitBar.jsx'
import { useHeader } from '../components/useHeader.jsx'

function NewShot() {
  const { t } = useTranslation()
  const { shot, truck } = useNewShot()
  return (
    <ShotForm shot={shot} top={<SiteAndUnitBar />}>
      <PositionNotices truck={truck} />
      <ShotFacts shot={shot} more={[[t('position.typedWhen'), isTyped(shot) && typedAgeText(truck.ageMs, t)]]} />
    </ShotForm>
  )
}

// The site cannot change, as a shot keeps the figures that it was logged with.
function EditedShot({ shown }) {
  const { t } = useTranslation()
  const { units } = useStationData()
  const [unitId, setUnitId] = useState(shown.unitId)
  useHeader({ title: t('shots.edit') })

  const unitBar = (
    <PickerBar>
      <ChoiceTile
        title={t('aim.unit')}
        options={optionsByName(units, t('common.none'))}
        value={unitId}
        onChoose={setUnitId}
      />
    </PickerBar>
  )
  return (
    <ShotForm shot={{ ...shown, unitId }} shown={shown} top={units.length > 0 && unitBar}>
      <ShotFacts shot={shown} />
    </ShotForm>
  )
}

export const LogShotScreen = ({ route }) => (route.params ? <EditedShot shown={route.params.shot} /> : <NewShot />)
