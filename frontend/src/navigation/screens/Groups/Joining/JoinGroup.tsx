import { useNavigation, type StaticScreenProps } from '@react-navigation/native'
import { useEffect } from 'react'
import { Page } from '../../../../components/Layout/Page'
import { useAccount } from '../../../../stores/account'
import { keepInvitation, useInvitation } from '../../../../stores/groups/invitations'
import { JoinForm } from './JoinForm'
import { NeedsAccount } from '../NeedsAccount'

export function JoinGroup({ route }: StaticScreenProps<{ code?: string } | undefined>) {
  const navigation = useNavigation()
  const signedIn = Boolean(useAccount())
  const waiting = useInvitation()
  const code = route.params?.code

  // The invitation has arrived once someone signed in sees it. A guest who backs out keeps it.
  useEffect(() => {
    if (signedIn && waiting === code) keepInvitation(null)
    if (signedIn || !code) return
    return navigation.addListener('beforeRemove', () => keepInvitation(code))
  }, [signedIn, waiting, code, navigation])

  if (!signedIn) return <NeedsAccount code={code} />
  return (
    <Page>
      <JoinForm key={code} invitedWith={code} />
    </Page>
  )
}
