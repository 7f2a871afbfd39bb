import { useTranslation } from 'react-i18next'

import { canManageStation } from '@mastline/core'

import { AdminRows } from './components/AdminRows.jsx'
import { DataRows } from './components/DataRows.jsx'
import { TransferRows } from './components/TransferRows.jsx'
import { useOutbox, useStationData, useStationSync } from '../../store/index.js'
import { Page, Row, Scroll, SectionHeading, usePrompts } from '../../ui/index.js'
import { SignInAgainNotice } from '../components/SignInAgainNotice.jsx'
import { useAction } from '../components/useAction.js'

export function StationSetupScreen() {
  const { t } = useTranslation()
  const { ask } = usePrompts()
  const { station } = useStationData()
  const sync = useStationSync()
  const unsent = useOutbox(
    (entries) => entries.filter(({ stationId, status }) => stationId === station.id && status !== 'sent').length
  )

  const [leave] = useAction(async () => {
    const text = [t('setup.leaveText'), unsent > 0 ? t('setup.leaveUnsent', { count: unsent }) : ''].join(' ')
    const answers = [{ label: t('setup.leave'), kind: 'danger' }]
    if (await ask({ title: t('setup.leaveTitle', { name: station.name }), text, answers })) await sync.leave()
  })

  return (
    <Page>
      <Scroll>
        <SignInAgainNotice />
        <SectionHeading title={t('setup.data')} />
        <DataRows />
        <TransferRows />
        <SectionHeading title={t('setup.station')} />
        {canManageStation(station.role) && <AdminRows />}
        <Row icon="exit-run" iconColor="error" title={t('setup.leave')} onPress={leave} />
      </Scroll>
    </Page>
  )
}
