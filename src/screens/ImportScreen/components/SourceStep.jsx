import { useTranslation } from 'react-i18next'

import { LIMITS } from '@mastline/core'

import { useDevice } from '../../../device/DeviceContext.js'
import { Button, Page, Scroll, Stack, Text, TextBox, usePrompts, VERBATIM } from '../../../ui/index.js'
import { useAction } from '../../components/useAction.js'

const MOST_MEGABYTES = LIMITS.import.sentBytes / 2 ** 20

export function SourceStep({ kind, cells, onCellsChange, onSource }) {
  const { t } = useTranslation()
  const { files, randomId } = useDevice()
  const { ask } = usePrompts()

  const [pickFile, isPicking] = useAction(async () => {
    const file = await files.pick()
    if (!file) return
    if (file.size > LIMITS.import.sentBytes)
      ask({ title: t('imports.unreadable'), text: t('imports.tooLarge', { megabytes: MOST_MEGABYTES }) })
    else onSource({ id: randomId(), name: file.name, content: await file.read() })
  })

  // The byte-order mark tells the server that the text is UTF-8.
  const previewCells = (
    <Button label={t('imports.previewCells')} onPress={() => onSource({ id: randomId(), content: `\ufeff${cells}` })} />
  )

  return (
    <Page footer={cells.trim() !== '' && previewCells}>
      <Scroll>
        <Stack isInset>
          <Text color="onSurfaceVariant">{t(`imports.about.${kind}`)}</Text>
          <Button icon="folder-open-outline" label={t('imports.chooseFile')} isBusy={isPicking} onPress={pickFile} />
          <TextBox
            {...VERBATIM}
            label={t('imports.cells')}
            hint={t('imports.cellsHint')}
            multiline
            isTall
            value={cells}
            onChangeText={onCellsChange}
          />
        </Stack>
      </Scroll>
    </Page>
  )
}
