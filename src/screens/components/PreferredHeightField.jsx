import { useTranslation } from 'react-i18next'

import { useChangeSettings } from '../../store/index.js'
import { HeightField } from '../../ui/index.js'

/** A height field whose choice of feet or metres becomes the user's setting. */
export function PreferredHeightField({ control, name }) {
  const { t } = useTranslation()
  const changeSettings = useChangeSettings()
  return (
    <HeightField
      control={control}
      name={name}
      label={t(`fields.${name}`)}
      onUnitChange={(heightUnit) => changeSettings({ heightUnit })}
    />
  )
}
