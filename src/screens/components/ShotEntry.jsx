import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { canDeleteShot, canEditShot } from '@mastline/core'

import { OUTCOME_LOOKS, outcomeText } from './outcomeLooks.js'
import { ShotFacts } from './ShotFacts.jsx'
import { useAction } from './useAction.js'
import { syncStateOf, useSession, useShotActions, useStationData } from '../../store/index.js'
import { step } from '../../styles/index.js'
import { Button, Fill, Icon, Notice, Spread, Stack, Text, usePrompts } from '../../ui/index.js'

/** All of one logged shot, with what this user may do to it. `end` closes its heading. */
export function ShotEntry({ shot, end, onDeleted }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { ask } = usePrompts()
  const { user } = useSession()
  const { station, sites, units, people } = useStationData()
  const { deleteShot } = useShotActions()
  const { icon, color } = OUTCOME_LOOKS[shot.outcome]

  const [remove] = useAction(async () => {
    const answers = [{ label: t('common.delete'), kind: 'danger' }]
    if (!(await ask({ title: t('shots.deleteTitle'), text: t('shots.deleteText'), answers }))) return
    await deleteShot(shot)
    onDeleted()
  })

  const more = [
    [t('aim.unit'), units.find(({ id }) => id === shot.unitId)?.name],
    [t('shots.quality'), shot.quality && t('shots.qualityOf', { quality: shot.quality })],
    [t('shots.channel'), shot.channel],
    [t('shots.author'), people[shot.userId] ?? t('members.former')],
    [t('shots.note'), shot.note],
    [t('shots.syncState'), t(`shots.syncStates.${syncStateOf(shot)}`)]
  ]

  return (
    <Stack isInset>
      <View style={styles.heading}>
        <Icon name={icon} color={color} size={36} />
        <Fill>
          <Text role="heading" aria-level={2} variant="titleLarge">
            {sites.find(({ id }) => id === shot.siteId)?.name ?? t('shots.deletedSite')}
          </Text>
          <Text variant="titleMedium" color={color}>
            {outcomeText(shot, t)}
          </Text>
        </Fill>
        {end}
      </View>
      {shot.lastError && (
        <Notice
          tone="error"
          text={shot.lastError}
          action={{ label: t('screens.Outbox'), onPress: () => navigation.navigate('Outbox') }}
        />
      )}
      <ShotFacts shot={shot} more={more} />
      <Spread>
        {canDeleteShot(shot, user.id, station.role) && (
          <Button kind="outlined" color="error" icon="delete-outline" label={t('common.delete')} onPress={remove} />
        )}
        {canEditShot(shot, user.id) && (
          <Button
            kind="tonal"
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('LogShot', { shot })}
          />
        )}
      </Spread>
    </Stack>
  )
}

const styles = StyleSheet.create({ heading: { flexDirection: 'row', alignItems: 'center', gap: step(1.5) } })
