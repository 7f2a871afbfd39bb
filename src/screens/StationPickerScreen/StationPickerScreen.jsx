import { useTranslation } from 'react-i18next'

import { PasskeyOffer } from './components/PasskeyOffer.jsx'
import { useStationData, useStationList, useStationListActions, useStationListRefresh } from '../../store/index.js'
import { Button, EmptyState, Icon, Page, Row, Scroll, Spread } from '../../ui/index.js'
import { AwaitingServer } from '../components/AwaitingServer.jsx'
import { sortedByName } from '../components/byName.js'
import { SignInAgainNotice } from '../components/SignInAgainNotice.jsx'
import { useAction } from '../components/useAction.js'

export function StationPickerScreen({ navigation }) {
  const { t } = useTranslation()
  const stations = useStationList()
  const refresh = useStationListRefresh()
  const openId = useStationData()?.station.id
  const { openStation } = useStationListActions()
  const [open] = useAction((station) => (station.id === openId ? navigation.popToTop() : openStation(station)))

  const footer = (
    <Spread>
      <Button
        kind="outlined"
        icon="plus"
        label={t('screens.CreateStation')}
        onPress={() => navigation.navigate('CreateStation')}
      />
      <Button icon="login" label={t('screens.JoinStation')} onPress={() => navigation.navigate('JoinStation')} />
    </Spread>
  )
  const empty = refresh.data ? (
    <EmptyState icon="radio-tower" title={t('stations.none')} text={t('stations.noneText')} />
  ) : (
    <AwaitingServer query={refresh} />
  )

  return (
    <Page footer={footer}>
      <Scroll>
        <SignInAgainNotice />
        <PasskeyOffer />
        {stations.length === 0 && empty}
        {sortedByName(stations).map((station) => (
          <Row
            key={station.id}
            icon="television-classic"
            title={station.name}
            detail={t(`roles.${station.role}`)}
            end={<Icon name={station.id === openId ? 'check' : 'chevron-right'} />}
            onPress={() => open(station)}
          />
        ))}
      </Scroll>
    </Page>
  )
}
