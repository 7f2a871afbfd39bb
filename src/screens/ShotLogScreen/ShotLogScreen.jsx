import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { OUTCOMES } from '@mastline/core'

import { ShotRow } from './components/ShotRow.jsx'
import { useShots, useStationData } from '../../store/index.js'
import { Button, ChoiceTile, EmptyState, List, Loading, NoMatch, Page, PickerBar } from '../../ui/index.js'
import { optionsByName } from '../components/byName.js'

const NO_FILTER = { siteId: null, unitId: null, outcome: null }

const namesById = (records) => new Map(records.map(({ id, name }) => [id, name]))

export function ShotLogScreen({ navigation }) {
  const { t } = useTranslation()
  const { sites, units } = useStationData()
  const shots = useShots()
  const [filter, setFilter] = useState(NO_FILTER)

  const names = useMemo(() => namesById([...sites, ...units]), [sites, units])
  const options = useMemo(() => {
    const all = t('common.all')
    const outcomes = OUTCOMES.map((value) => ({ value, label: t(`shots.outcomes.${value}`) }))
    return {
      siteId: optionsByName(sites, all),
      unitId: optionsByName(units, all),
      outcome: [{ value: null, label: all }, ...outcomes]
    }
  }, [sites, units, t])

  const matches = useMemo(() => {
    const fields = Object.keys(filter).filter((field) => filter[field])
    return fields.length === 0 ? shots : shots.filter((shot) => fields.every((field) => shot[field] === filter[field]))
  }, [shots, filter])

  if (!shots) return <Loading />

  const empty =
    shots.length === 0 ? (
      <EmptyState icon="playlist-edit" title={t('shots.none')} text={t('shots.noneText')} />
    ) : (
      <NoMatch>
        <Button kind="outlined" label={t('shots.clearFilters')} onPress={() => setFilter(NO_FILTER)} />
      </NoMatch>
    )

  return (
    <Page>
      {shots.length > 0 && (
        <PickerBar>
          {Object.keys(filter).map((field) => (
            <ChoiceTile
              key={field}
              title={t(`shots.filters.${field}`)}
              options={options[field]}
              value={filter[field]}
              onChoose={(value) => setFilter({ ...filter, [field]: value })}
            />
          ))}
        </PickerBar>
      )}
      <List
        items={matches}
        empty={empty}
        renderItem={(shot) => (
          <ShotRow
            shot={shot}
            siteName={names.get(shot.siteId)}
            unitName={names.get(shot.unitId)}
            navigation={navigation}
          />
        )}
      />
    </Page>
  )
}
