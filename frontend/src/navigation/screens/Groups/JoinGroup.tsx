import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native'
import { INVITE_LENGTH, readInviteCode } from '@relaxed/core/inviteCode'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { TextForm } from '../../../components/Form/TextForm'
import { Page } from '../../../components/Page'
import { joinGroup } from '../../../services/groupService'
import { setPendingInvite, usePendingInvite } from '../../../stores/groups'
import { useAccount } from '../../../stores/session'
import { NeedsAccount } from './NeedsAccount'
import { QrScanner } from './QrScanner'

/** A link or a scan only fills in the code. Joining always takes a tap. */
export function JoinGroup({ route }: StaticScreenProps<{ code?: string } | undefined>) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const signedIn = Boolean(useAccount())
  const pendingInvite = usePendingInvite()
  const code = route.params?.code

  // The invitation has arrived once someone signed in sees it, or a guest turns it down.
  useEffect(() => {
    if (signedIn && pendingInvite === code) setPendingInvite(null)
    return navigation.addListener('beforeRemove', () => setPendingInvite(null))
  }, [signedIn, pendingInvite, code, navigation])

  if (!signedIn) return <NeedsAccount />
  return (
    <Page>
      {code && <AppText>{t('groups.join.invited')}</AppText>}
      <TextForm
        key={code}
        initial={code}
        field={{
          label: t('groups.join.code'),
          hint: t('groups.join.hint'),
          autoCapitalize: 'characters',
          autoCorrect: false,
        }}
        problemOf={(text) =>
          readInviteCode(text).length === INVITE_LENGTH
            ? undefined
            : t('groups.error.invite_not_recognised')
        }
        submitLabel={t('groups.join.action')}
        onSubmit={async (text) =>
          navigation.dispatch(
            StackActions.replace('GroupDetail', { id: (await joinGroup(readInviteCode(text))).id }),
          )
        }
      />
      <QrScanner
        onScan={(text) => navigation.navigate('JoinGroup', { code: readInviteCode(text) })}
      />
    </Page>
  )
}
