import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDeclination, formatJoinCode, newStationSchema } from '@mastline/core'

import { DeclinationDialog } from './DeclinationDialog.jsx'
import { useDevice } from '../../../device/DeviceContext.js'
import { useMembers, useStationData, useStationSync } from '../../../store/index.js'
import { Caption, Icon, Row, Text, Wrap } from '../../../ui/index.js'
import { PasscodeDialog } from '../../components/PasscodeDialog.jsx'
import { RenameDialog } from '../../components/RenameDialog.jsx'
import { useAction } from '../../components/useAction.js'
import { useModelDeclination } from '../../components/useModelDeclination.js'

export function AdminRows() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { files } = useDevice()
  const { station } = useStationData()
  const { changeStation } = useStationSync()
  const members = useMembers().data
  const { storedDeg, modelDeg, isAdrift } = useModelDeclination()
  const [dialog, setDialog] = useState(null)
  const close = () => setDialog(null)

  const code = formatJoinCode(station.joinCode)
  const [invite] = useAction(() => files.shareText(t('setup.invitation', { name: station.name, code })))

  return (
    <>
      <Row
        icon="account-plus-outline"
        title={t('setup.invite')}
        end={<Icon name="share-variant-outline" color="primary" />}
        onPress={invite}
      >
        <Wrap>
          <Caption>{t('stations.code')}</Caption>
          <Text variant="figureSmall">{code}</Text>
        </Wrap>
      </Row>
      <Row
        icon="account-group-outline"
        title={t('screens.Members')}
        count={members?.length}
        onPress={() => navigation.navigate('Members')}
      />
      <Row
        icon="lock-outline"
        title={t('stations.passcode')}
        detail={t('passcode.detail')}
        onPress={() => setDialog('passcode')}
      />
      <Row
        icon="television-classic"
        title={t('stations.name')}
        detail={station.name}
        onPress={() => setDialog('name')}
      />
      <Row
        icon="compass-outline"
        title={t('declination.title')}
        detail={storedDeg !== null && formatDeclination(storedDeg)}
        warning={
          storedDeg === null
            ? t('declination.missing')
            : isAdrift && t('declination.adrift', { model: formatDeclination(modelDeg) })
        }
        onPress={() => setDialog('declination')}
      />
      {dialog === 'passcode' && <PasscodeDialog onClose={close} />}
      {dialog === 'declination' && <DeclinationDialog storedDeg={storedDeg} modelDeg={modelDeg} onClose={close} />}
      {dialog === 'name' && (
        <RenameDialog
          label={t('stations.name')}
          name={station.name}
          rule={newStationSchema.shape.name}
          onRename={(name) => changeStation({ name })}
          onClose={close}
        />
      )}
    </>
  )
}
