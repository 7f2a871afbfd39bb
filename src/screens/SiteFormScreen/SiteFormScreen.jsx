import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { attempt } from '@mastline/core'

import { AddressDialog } from './components/AddressDialog.jsx'
import { siteFormSchema, siteFormValues } from './siteForm.js'
import { useSiteReview } from './useSiteReview.js'
import { useSettings, useStationData } from '../../store/index.js'
import {
  Button,
  CheckField,
  EmailListField,
  PhoneField,
  positionEntry,
  PositionField,
  readPositionEntry,
  Spread,
  TextField
} from '../../ui/index.js'
import { PreferredHeightField } from '../components/PreferredHeightField.jsx'
import { RecordFormPage } from '../components/RecordFormPage.jsx'
import { useRecordForm } from '../components/useRecordForm.js'

const place = (setValue, position) =>
  setValue('position', positionEntry(position), { shouldDirty: true, shouldValidate: true })

export function SiteFormScreen({ navigation, route }) {
  const { id, pinned } = route.params ?? {}
  const { t } = useTranslation()
  const { recipients } = useStationData()
  const { heightUnit } = useSettings()
  const [isLookingUp, setLookingUp] = useState(false)

  const review = useSiteReview({ onCorrected: (position) => place(setValue, position) })
  const form = useRecordForm({
    kind: 'sites',
    recordId: id,
    schema: siteFormSchema,
    valuesOf: (site) => siteFormValues(site, heightUnit),
    review
  })
  const { control, setValue } = form

  useEffect(() => {
    if (pinned) place(setValue, pinned)
  }, [pinned, setValue])

  function openMap() {
    const { value: start } = attempt(() => readPositionEntry(form.getValues('position')))
    navigation.navigate('SiteEditorMap', { siteId: id, start })
  }

  return (
    <RecordFormPage form={form}>
      <TextField control={control} name="name" label={t('fields.name')} autoCapitalize="words" />
      <PositionField control={control} name="position" />
      <Spread>
        <Button kind="tonal" icon="map-marker-outline" label={t('sites.placeOnMap')} onPress={openMap} />
        <Button kind="tonal" icon="magnify" label={t('address.find')} onPress={() => setLookingUp(true)} />
      </Spread>
      <PreferredHeightField control={control} name="antennaHeightM" />
      <TextField control={control} name="operatorName" label={t('fields.operatorName')} autoCapitalize="words" />
      <PhoneField control={control} name="operatorPhone" label={t('fields.operatorPhone')} />
      <EmailListField
        control={control}
        name="recipientEmails"
        label={t('fields.recipientEmails')}
        hint={t('sites.recipientsHint')}
        known={recipients}
      />
      <TextField control={control} name="notes" label={t('fields.notes')} multiline />
      <CheckField control={control} name="active" label={t('fields.active')} hint={t('sites.activeHint')} />
      {isLookingUp && (
        <AddressDialog onChoose={(position) => place(setValue, position)} onClose={() => setLookingUp(false)} />
      )}
    </RecordFormPage>
  )
}
