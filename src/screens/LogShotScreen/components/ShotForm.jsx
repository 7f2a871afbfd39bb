import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FAILURE_REASONS, OUTCOMES, shotReportSchema } from '@mastline/core'

import { useShotActions } from '../../../store/index.js'
import { SegmentsField, TextField, usePrompts, VERBATIM } from '../../../ui/index.js'
import { FormPage } from '../../components/FormPage.jsx'
import { OUTCOME_LOOKS } from '../../components/outcomeLooks.js'
import { useLeaveGuard } from '../../components/useLeaveGuard.js'
import { useSubmittedForm } from '../../components/useSubmittedForm.js'

const QUALITIES = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }))

/** Adds the operator's report to `shot` and queues it. `shown` is the entry as it stood, when this is an edit. */
export function ShotForm({ shot, shown, top, children }) {
  const { t } = useTranslation()
  const { toast } = usePrompts()
  const { saveShot } = useShotActions()
  const { outcome = null, failureReason = null, quality = null, channel, note = '' } = shot

  const form = useSubmittedForm({
    schema: shotReportSchema,
    defaultValues: { outcome, failureReason, quality, channel: channel ?? '', note },
    async onSubmit(report) {
      await saveShot(shot.id, { ...shot, ...report }, shown)
      if (!shown) toast(t('shots.logged'))
      leave()
    }
  })
  const leave = useLeaveGuard(form.isDirty || Boolean(shown && shown.unitId !== shot.unitId))
  const { control } = form
  const hasFailed = useWatch({ control, name: 'outcome' }) === 'failed'

  const outcomes = OUTCOMES.map((value) => ({ value, label: t(`shots.outcomes.${value}`), ...OUTCOME_LOOKS[value] }))
  const reasons = FAILURE_REASONS.map((value) => ({ value, label: t(`shots.reasons.${value}`) }))

  return (
    <FormPage form={form} top={top}>
      <SegmentsField control={control} name="outcome" label={t('shots.outcome')} options={outcomes} />
      {hasFailed && (
        <SegmentsField control={control} name="failureReason" label={t('shots.reason')} options={reasons} />
      )}
      <SegmentsField control={control} name="quality" label={t('shots.qualityScale')} options={QUALITIES} isOptional />
      <TextField {...VERBATIM} control={control} name="channel" label={t('shots.channel')} />
      <TextField control={control} name="note" label={t('shots.note')} multiline />
      {children}
    </FormPage>
  )
}
