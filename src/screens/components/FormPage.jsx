import { useTranslation } from 'react-i18next'

import { Button, Notice, Page, Scroll, Spread, Stack } from '../../ui/index.js'

/** Fields that scroll, above buttons and a failure notice that stay in view. `form` is from useSubmittedForm. */
export function FormPage({ form, submitLabel, submitIcon, canSubmit = true, secondButton, top, children }) {
  const { t } = useTranslation()
  const footer = (
    <>
      {form.failure && <Notice tone="error" text={form.failure} />}
      <Spread>
        {secondButton}
        <Button
          label={submitLabel ?? t('common.save')}
          icon={submitIcon}
          isBusy={form.isBusy}
          disabled={!canSubmit}
          onPress={() => form.submit()}
        />
      </Spread>
    </>
  )
  return (
    <Page footer={footer}>
      <Scroll>
        {top}
        <Stack isInset>{children}</Stack>
      </Scroll>
    </Page>
  )
}
