import { useTranslation } from 'react-i18next'

import { useDevice } from '../../device/DeviceContext.js'
import { usePasskeyActions, usePasskeyList } from '../../store/index.js'
import { EmptyState, IconButton, List, Page, Row, usePrompts } from '../../ui/index.js'
import { AwaitingServer } from '../components/AwaitingServer.jsx'
import { formatDay, formatMoment } from '../components/times.js'
import { useAction } from '../components/useAction.js'

export function PasskeysScreen() {
  const { t } = useTranslation()
  const { ask } = usePrompts()
  const isSupported = useDevice().passkeys.isSupported()
  const passkeys = usePasskeyList()
  const { addPasskey, removePasskey } = usePasskeyActions()

  const [add] = useAction(addPasskey)
  const [remove] = useAction(async (id) => {
    const answers = [{ label: t('common.remove'), kind: 'danger' }]
    if (await ask({ title: t('passkeys.removeTitle'), text: t('passkeys.removeText'), answers }))
      await removePasskey(id)
  })

  const none = (
    <EmptyState
      icon="key-outline"
      title={t('passkeys.none')}
      text={isSupported ? t('passkeys.offer') : t('passkeys.unsupported')}
    />
  )

  return (
    <Page>
      <List
        items={passkeys.data ?? []}
        empty={passkeys.data ? none : <AwaitingServer query={passkeys} />}
        action={isSupported && { icon: 'plus', label: t('passkeys.add'), onPress: add }}
        renderItem={({ id, createdAt, lastUsedAt }) => (
          <Row
            icon="key-outline"
            title={t('passkeys.addedOn', { moment: formatMoment(createdAt) })}
            detail={lastUsedAt ? t('passkeys.lastUsed', { day: formatDay(lastUsedAt) }) : t('passkeys.neverUsed')}
            end={<IconButton icon="delete-outline" label={t('passkeys.remove')} onPress={() => remove(id)} />}
          />
        )}
      />
    </Page>
  )
}
