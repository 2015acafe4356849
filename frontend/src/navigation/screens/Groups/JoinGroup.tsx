import { useNavigation, type StaticScreenProps } from '@react-navigation/native'
import { useEffect } from 'react'
import { Page } from '../../../components/Page'
import { useAccount } from '../../../stores/account'
import { setPendingInvite, usePendingInvite } from '../../../stores/groups'
import { JoinForm } from './JoinForm'
import { NeedsAccount } from './NeedsAccount'

export function JoinGroup({ route }: StaticScreenProps<{ code?: string } | undefined>) {
  const navigation = useNavigation()
  const signedIn = Boolean(useAccount())
  const pendingInvite = usePendingInvite()
  const code = route.params?.code

  // The invitation has arrived once someone signed in sees it, or a guest turns it down.
  useEffect(() => {
    if (signedIn && pendingInvite === code) setPendingInvite(null)
    return navigation.addListener('beforeRemove', () => setPendingInvite(null))
  }, [signedIn, pendingInvite, code, navigation])

  if (!signedIn) return <NeedsAccount isInvited={Boolean(code)} />
  return (
    <Page>
      <JoinForm key={code} invitedWith={code} />
    </Page>
  )
}
