import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useOutboxActions } from '../../../store/index.js'
import { step } from '../../../styles/index.js'
import { Button, Caption, dotted, Row, usePrompts, Warning, Wrap } from '../../../ui/index.js'
import { formatMoment } from '../../components/times.js'
import { useAction } from '../../components/useAction.js'

const LOOKS = {
  queued: { icon: 'clock-outline', iconColor: 'warning' },
  sending: { icon: 'progress-upload', iconColor: 'primary' },
  sent: { icon: 'check-circle-outline', iconColor: 'success' },
  failed: { icon: 'alert-circle-outline', iconColor: 'error' }
}

function titleOf({ type, subject, isDeletion, shot }, t) {
  if (type === 'message') return subject
  return isDeletion ? t('outbox.shotDeletion') : t(`outbox.shot.${shot.outcome}`)
}

export function OutboxRow({ entry }) {
  const { t } = useTranslation()
  const { ask } = usePrompts()
  const outbox = useOutboxActions()
  const { id, status, createdAt, message, lastError, rejected = [] } = entry

  const [retry] = useAction(() => outbox.retry(id))
  const [discard] = useAction(async () => {
    const answers = [{ label: t('common.discard'), kind: 'danger' }]
    if (await ask({ title: t('outbox.discardTitle'), text: t('outbox.discardText'), answers })) await outbox.discard(id)
  })

  return (
    <Row
      {...LOOKS[status]}
      title={titleOf(entry, t)}
      detail={dotted(t(`outbox.status.${status}`), formatMoment(createdAt))}
    >
      {message && <Caption>{t('outbox.to', { emails: message.toEmails.join(', ') })}</Caption>}
      {rejected.length > 0 && <Warning text={t('outbox.rejected', { emails: rejected.join(', ') })} />}
      {lastError && <Warning text={lastError} color={status === 'failed' ? 'error' : 'warning'} />}
      {status !== 'sent' && (
        <Wrap style={styles.actions}>
          {status === 'failed' && <Button kind="tonal" label={t('outbox.retry')} onPress={retry} />}
          <Button
            kind="outlined"
            color="error"
            label={t('common.discard')}
            disabled={status === 'sending'}
            onPress={discard}
          />
        </Wrap>
      )}
    </Row>
  )
}

const styles = StyleSheet.create({ actions: { paddingVertical: step(0.5) } })
