import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { formatPosition } from '@mastline/core'

import { useAddressLookup } from '../../../store/index.js'
import { Button, Caption, Dialog, DialogBody, IconButton, Loading, Notice, Row, TextBox } from '../../../ui/index.js'
import { errorText } from '../../components/errorText.js'

function AddressSearch({ onChoose }) {
  const { t } = useTranslation()
  const { mutate: lookUp, data, error, isPending } = useAddressLookup()
  const [address, setAddress] = useState('')
  const canSearch = address.trim() !== '' && !isPending
  const search = () => canSearch && lookUp(address)

  return (
    <DialogBody>
      <TextBox
        label={t('address.label')}
        autoFocus
        enterKeyHint="search"
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={search}
        end={
          <IconButton
            icon="magnify"
            color="primary"
            label={t('common.search')}
            disabled={!canSearch}
            onPress={search}
          />
        }
      />
      {isPending && <Loading />}
      {error && <Notice tone="warning" text={t('address.failed', { cause: errorText(error, t) })} />}
      {data?.items.length === 0 && <Notice text={t('address.noMatch')} />}
      {data?.items.map((place, index) => (
        <Row key={index} title={place.label} detail={formatPosition(place)} onPress={() => onChoose(place)} />
      ))}
      {Boolean(data?.licence) && <Caption variant="bodySmall">{data.licence}</Caption>}
    </DialogBody>
  )
}

export function AddressDialog({ onChoose, onClose }) {
  const { t } = useTranslation()
  function choose(place) {
    onChoose(place)
    onClose()
  }
  return (
    <Dialog
      title={t('address.find')}
      onClose={onClose}
      holdsTyping
      actions={<Button kind="text" label={t('common.cancel')} onPress={onClose} />}
    >
      <AddressSearch onChoose={choose} />
    </Dialog>
  )
}
