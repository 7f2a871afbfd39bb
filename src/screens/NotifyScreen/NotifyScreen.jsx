import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { composeMessage, LIMITS, messageDraftSchema, recipientsFor, typedAs } from '@mastline/core'

import { MessagePreview } from './components/MessagePreview.jsx'
import { useDevice } from '../../device/DeviceContext.js'
import {
  useIsOnline,
  useOutboxActions,
  usePickedRecords,
  useSession,
  useSettings,
  useStationData,
  useTruckPosition
} from '../../store/index.js'
import { emailListEntry, EmailListField, Notice, readEmails, TextField, usePrompts } from '../../ui/index.js'
import { FormPage } from '../components/FormPage.jsx'
import { PositionNotices } from '../components/PositionNotices.jsx'
import { useLeaveGuard } from '../components/useLeaveGuard.js'
import { useSubmittedForm } from '../components/useSubmittedForm.js'

const schema = messageDraftSchema.extend({ toEmails: typedAs(readEmails, messageDraftSchema.shape.toEmails) })

export function NotifyScreen() {
  const { t } = useTranslation()
  const { clock, randomId } = useDevice()
  const { toast } = usePrompts()
  const { user, isExpired } = useSession()
  const isOnline = useIsOnline()
  const { distanceUnit } = useSettings()
  const { station, recipients } = useStationData()
  const { site, unit } = usePickedRecords()
  const { sendMessage } = useOutboxActions()
  const truck = useTruckPosition()
  const [id] = useState(randomId)

  function write(draft) {
    const { lat, lon, accuracyM, fixedAt } = truck.position
    const fix = {
      lat,
      lon,
      accuracyM,
      fixedAt: new Date(fixedAt).toISOString(),
      fixAgeMs: Math.max(0, clock.now() - fixedAt)
    }
    const message = { ...draft, ...fix, siteId: site.id, unitId: unit?.id, distanceUnit, timeZone: clock.timeZone() }
    const context = { site, unit, senderName: user.displayName, declinationDeg: station.magneticDeclinationDeg }
    return { message, ...composeMessage(message, context) }
  }

  const form = useSubmittedForm({
    schema,
    defaultValues: { note: '', toEmails: emailListEntry(site ? recipientsFor(site, recipients) : []) },
    async onSubmit(draft) {
      await sendMessage({ id, stationId: station.id, ...write(draft) })
      if (isExpired) toast(t('notify.queuedSignedOut'))
      else if (!isOnline) toast(t('notify.queued'))
      leave()
    }
  })
  const leave = useLeaveGuard(form.isDirty)
  const note = useWatch({ control: form.control, name: 'note' })
  const isReady = Boolean(site && truck.position)

  return (
    <FormPage form={form} submitLabel={t('notify.send')} submitIcon="send" canSubmit={isReady}>
      <PositionNotices truck={truck} />
      <EmailListField control={form.control} name="toEmails" label={t('fields.recipientEmails')} known={recipients} />
      <TextField
        control={form.control}
        name="note"
        label={t('notify.note')}
        hint={note && t('notify.noteLength', { used: note.length, most: LIMITS.messageNoteLength })}
        multiline
      />
      {isReady ? (
        <MessagePreview {...write({ note: note.trim() })} />
      ) : (
        <Notice tone="warning" text={t('notify.noFigures')} />
      )}
    </FormPage>
  )
}
