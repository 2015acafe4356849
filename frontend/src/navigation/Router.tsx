import {
  DarkTheme,
  DefaultTheme,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native'
import { isInviteLink } from '@relaxed/core/groups/inviteCode'
import { createURL } from 'expo-linking'
import { hideAsync } from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import { Navigator } from '.'
import { connectAfterFirstScreen } from '../stores/connectApp'
import { useInvitationToOpen } from '../stores/groups/invitations'
import { useLiveRun } from '../stores/run/liveRun'
import { useAccount, useStage } from '../stores/account'
import { DARK, usePalette } from '../theme'

const LINKING = {
  enabled: true,
  prefixes: [createURL('/')],
  // An invitation may have to wait for sign-in, so it goes by way of the pending invite below.
  filter: (url: string) => !isInviteLink(url),
  config: { initialRouteName: 'Tabs' as const },
}

/** The navigator, and the two moves that the app makes by itself. */
export function Router() {
  const palette = usePalette()
  const navigation = useNavigationContainerRef<ParamListBase>()
  const [ready, setReady] = useState(false)
  const inApp = useStage() === 'app' && ready
  const code = useInvitationToOpen()
  const accountId = useAccount()?.id

  useEffect(() => (ready ? connectAfterFirstScreen() : undefined), [ready])

  // Opening the app on a run goes straight to it.
  useEffect(() => {
    const isOnTabs = inApp && navigation.getRootState()?.routes.length === 1
    if (isOnTabs && useLiveRun.getState().status) navigation.navigate('CurrentRun')
  }, [inApp, navigation])

  useEffect(() => {
    if (inApp && code) navigation.navigate('JoinGroup', { code }, { pop: true })
  }, [inApp, code, accountId, navigation])

  const base = palette === DARK ? DarkTheme : DefaultTheme
  const { green: primary, ground: background, card, text, divider: border } = palette
  return (
    <Navigator
      ref={navigation}
      linking={LINKING}
      theme={{ ...base, colors: { ...base.colors, primary, background, card, text, border } }}
      onReady={() => {
        setReady(true)
        void hideAsync()
      }}
    />
  )
}
