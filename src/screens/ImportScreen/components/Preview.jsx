import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { PreviewHeader } from './PreviewHeader.jsx'
import { PreviewRow } from './PreviewRow.jsx'
import { useImportPreview, usePositionActions, useSettings, useStationSync } from '../../../store/index.js'
import { Button, EmptyState, List, Notice, Page, Scroll, usePrompts } from '../../../ui/index.js'
import { AwaitingServer } from '../../components/AwaitingServer.jsx'
import { errorText } from '../../components/errorText.js'
import { useAction } from '../../components/useAction.js'

const OUTDATED = ['conflict', 'record_deleted']

function NoPreview({ preview, onStartOver }) {
  const { t } = useTranslation()
  const isRefused = preview.error?.status < 500
  return (
    <Page>
      <Scroll>
        {isRefused ? (
          <EmptyState icon="file-alert-outline" title={t('imports.unreadable')} text={preview.error.message}>
            <Button label={t('imports.startOver')} onPress={onStartOver} />
          </EmptyState>
        ) : (
          <AwaitingServer query={preview} />
        )}
      </Scroll>
    </Page>
  )
}

export function Preview({ kind, source, onStartOver, onSaved }) {
  const { t } = useTranslation()
  const { toast } = usePrompts()
  const { saveMany } = useStationSync()

  const { heightUnit } = useSettings()
  const { currentPosition } = usePositionActions()

  const [options, setOptions] = useState(() => {
    const { lat, lon } = currentPosition() ?? {}
    return { near: lat === undefined ? undefined : { lat, lon } }
  })
  const preview = useImportPreview(kind, source, options)
  const rows = useMemo(() => preview.data?.rows.map((row) => ({ ...row, id: String(row.line) })) ?? [], [preview.data])
  const [ticks, setTicks] = useState({})
  const [failure, setFailure] = useState(null)

  const isTicked = (row) => (row.action === 'add' || row.action === 'update') && (ticks[row.line] ?? row.ticked)
  // Of two ticked rows for one record, the later wins.
  const records = [...new Map(rows.filter(isTicked).map(({ record }) => [record.id, record])).values()]

  function changeOptions(changes) {
    // Lines and columns mean something else on another sheet.
    if (changes.sheet) setTicks({})
    setOptions({
      ...(changes.sheet ? { near: options.near, phoneCountry: options.phoneCountry } : options),
      ...changes
    })
  }

  const [save, isSaving] = useAction(async () => {
    setFailure(null)
    try {
      await saveMany(kind, records)
    } catch (error) {
      const isOutdated = OUTDATED.includes(error.code)
      if (isOutdated) preview.refetch()
      return setFailure(isOutdated ? t('imports.outdated') : errorText(error, t))
    }
    toast(t(`imports.saved.${kind}`, { count: records.length }))
    onSaved()
  })

  if (!preview.data) return <NoPreview preview={preview} onStartOver={onStartOver} />

  function mainButton() {
    if (preview.data.questions.length > 0) return { label: t('imports.answerFirst'), disabled: true }
    if (records.length === 0) return { label: t('imports.nothingToSave'), kind: 'outlined', onPress: onSaved }
    return {
      label: isSaving
        ? t('imports.saving', { count: records.length })
        : t(`imports.save.${kind}`, { count: records.length }),
      onPress: save
    }
  }

  const footer = (
    <>
      {failure && <Notice tone="error" text={failure} />}
      <Button {...mainButton()} isBusy={isSaving || preview.isFetching} />
    </>
  )

  return (
    <Page footer={footer}>
      <List
        items={rows}
        header={<PreviewHeader kind={kind} preview={preview.data} options={options} onOptions={changeOptions} />}
        renderItem={(row) => (
          <PreviewRow
            kind={kind}
            row={row}
            heightUnit={options.heightUnit ?? heightUnit}
            isTicked={isTicked(row)}
            onToggle={() => setTicks({ ...ticks, [row.line]: !isTicked(row) })}
            onFix={() => changeOptions({ fixLines: [...(options.fixLines ?? []), row.line] })}
          />
        )}
      />
    </Page>
  )
}
