import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useDevice } from '../../device/DeviceContext.js'
import { useStationData, useStationSync } from '../../store/index.js'
import { usePrompts } from '../../ui/index.js'

/** Saving and deleting for the form of one site, unit or recipient. `base` is the record as it was when the form opened. */
export function useRecordEditor(kind, recordId) {
  const { t } = useTranslation()
  const { randomId } = useDevice()
  const { ask } = usePrompts()
  const sync = useStationSync()
  const records = useStationData()[kind]
  const [base] = useState(() => records.find(({ id }) => id === recordId) ?? null)
  // The id outlives a failed save, so that trying again cannot make a second record.
  const [id, setId] = useState(() => recordId ?? randomId())

  return {
    id,
    base,

    async save(edited) {
      const { changedByOthers } = await sync.saveRecord(kind, id, { base, edited })
      if (!base) setId(randomId())
      if (changedByOthers.length === 0) return
      const fields = changedByOthers.map((field) => t(`fields.${field}`).toLowerCase()).join(', ')
      ask({ title: t('common.saved'), text: t('conflict.text', { name: base.name ?? base.email, fields }) })
    },

    /** Asks first, saying what will follow. Resolves with whether the record was deleted. */
    async remove(consequence) {
      const title = t('common.deleteTitle', { name: base.name ?? base.email })
      const isSure = await ask({ title, text: consequence, answers: [{ label: t('common.delete'), kind: 'danger' }] })
      if (isSure) await sync.deleteRecord(kind, id)
      return isSure
    }
  }
}
