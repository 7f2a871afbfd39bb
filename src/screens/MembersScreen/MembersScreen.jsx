import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { canManageStation } from '@mastline/core'

import { useMemberActions, useMembers, useSession } from '../../store/index.js'
import { dotted, Icon, List, MenuDialog, Page, Row, usePrompts } from '../../ui/index.js'
import { AwaitingServer } from '../components/AwaitingServer.jsx'
import { sortedByName } from '../components/byName.js'
import { PasscodeDialog } from '../components/PasscodeDialog.jsx'
import { useAction } from '../components/useAction.js'

const ROLE_ICONS = { admin: 'shield-account-outline', crew: 'account-outline' }

export function MembersScreen() {
  const { t } = useTranslation()
  const { ask } = usePrompts()
  const { user } = useSession()
  const members = useMembers()
  const { changeRole, removeMember } = useMemberActions()
  const [chosen, setChosen] = useState(null)
  const [isChangingPasscode, setChangingPasscode] = useState(false)

  const [setRole] = useAction(changeRole)
  const [remove] = useAction(async (member) => {
    const name = member.displayName
    const answers = [{ label: t('common.remove'), kind: 'danger' }]
    if (!(await ask({ title: t('members.removeTitle', { name }), text: t('members.removeText'), answers }))) return
    await removeMember(member)

    const offer = {
      text: t('members.removedText'),
      cancelLabel: t('common.notNow'),
      answers: [{ label: t('passcode.change') }]
    }
    if (await ask({ title: t('members.removed', { name }), ...offer })) setChangingPasscode(true)
  })

  function menuFor(member) {
    const role = canManageStation(member.role) ? 'crew' : 'admin'
    return [
      { icon: ROLE_ICONS[role], title: t(`members.make.${role}`), onPress: () => setRole(member, role) },
      { icon: 'account-remove-outline', iconColor: 'error', title: t('members.remove'), onPress: () => remove(member) }
    ]
  }

  function renderMember(member) {
    const isOther = member.userId !== user.id
    return (
      <Row
        icon={ROLE_ICONS[member.role]}
        title={isOther ? member.displayName : t('members.you', { name: member.displayName })}
        detail={dotted(t(`roles.${member.role}`), member.email)}
        end={isOther && <Icon name="dots-vertical" />}
        {...(isOther && { onPress: () => setChosen(member) })}
      />
    )
  }

  return (
    <Page>
      <List
        items={sortedByName(members.data ?? [], ({ displayName }) => displayName)}
        renderItem={renderMember}
        empty={<AwaitingServer query={members} />}
        action={{ icon: 'lock-reset', label: t('passcode.change'), onPress: () => setChangingPasscode(true) }}
      />
      {chosen && <MenuDialog title={chosen.displayName} items={menuFor(chosen)} onClose={() => setChosen(null)} />}
      {isChangingPasscode && <PasscodeDialog onClose={() => setChangingPasscode(false)} />}
    </Page>
  )
}
