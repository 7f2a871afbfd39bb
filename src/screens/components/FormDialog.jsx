import { useTranslation } from 'react-i18next'

import { Button, Dialog, DialogBody, Notice } from '../../ui/index.js'

/** `form` is from useSubmittedForm. */
export function FormDialog({ form, title, submitLabel, onClose, children }) {
  const { t } = useTranslation()
  const actions = (
    <>
      <Button kind="text" label={t('common.cancel')} onPress={onClose} />
      <Button label={submitLabel ?? t('common.save')} isBusy={form.isBusy} onPress={() => form.submit()} />
    </>
  )
  return (
    <Dialog title={title} onClose={onClose} holdsTyping actions={actions}>
      <DialogBody>
        {children}
        {form.failure && <Notice tone="error" text={form.failure} />}
      </DialogBody>
    </Dialog>
  )
}
