import { createStaticNavigation } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ParseKeys } from 'i18next'
import { i18n } from '../locales/i18n'
import { useAccount, useStage } from '../stores/session'
import { FONT_FAMILY } from '../theme'
import { CreateChallenge } from './screens/Groups/CreateChallenge'
import { CreateGroup } from './screens/Groups/CreateGroup'
import { GroupDetail } from './screens/Groups/GroupDetail'
import { JoinGroup } from './screens/Groups/JoinGroup'
import { FullMap } from './screens/History/FullMap'
import { RunDetail } from './screens/History/RunDetail'
import { ShareRun } from './screens/History/ShareRun'
import { TrimRun } from './screens/History/TrimRun'
import { LocationHelp } from './screens/Home/LocationHelp'
import { NotFound } from './screens/NotFound'
import { Onboarding } from './screens/Onboarding/Onboarding'
import { CurrentRun } from './screens/Run/CurrentRun'
import { SignIn } from './screens/Welcome/SignIn'
import { SignInCode } from './screens/Welcome/SignInCode'
import { Welcome } from './screens/Welcome/Welcome'
import { Tabs } from './tabs'

const useIsWelcome = () => useStage() === 'welcome'
const useIsOnboarding = () => useStage() === 'onboarding'
const useIsInApp = () => useStage() === 'app'
const useIsSignedOut = () => !useAccount()
const useIsSignedInToApp = () => [useIsInApp(), useAccount()].every(Boolean)

const titled =
  (key: ParseKeys, more = {}) =>
  () => ({ title: i18n.t(key), ...more })
const headless = titled('common.appName', { headerShown: false })

// The API owns /runs, /groups and /me, so no screen's path may begin with those.
const ScreenStack = createNativeStackNavigator({
  screenOptions: ({ theme: { colors } }) => ({
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerStyle: { backgroundColor: colors.background },
    headerTintColor: colors.text,
    headerTitleStyle: { fontFamily: FONT_FAMILY, fontWeight: '600' },
  }),
  groups: {
    Arriving: {
      if: useIsWelcome,
      screens: { Welcome: { screen: Welcome, options: headless, linking: 'welcome' } },
    },
    GettingReady: {
      if: useIsOnboarding,
      screens: { Onboarding: { screen: Onboarding, options: headless, linking: 'hello' } },
    },
    InApp: {
      if: useIsInApp,
      screens: {
        Tabs: { screen: Tabs, options: headless },
        LocationHelp: {
          screen: LocationHelp,
          options: titled('permissions.help.screen'),
          linking: 'location',
        },
        CurrentRun: { screen: CurrentRun, options: titled('live.title'), linking: 'now' },
        RunDetail: { screen: RunDetail, options: titled('run.detail.title'), linking: 'run/:id' },
        // A swipe to go back would fight with dragging the map or the slider.
        FullMap: {
          screen: FullMap,
          options: titled('run.map.title', { gestureEnabled: false }),
          linking: 'run/:id/map',
        },
        TrimRun: {
          screen: TrimRun,
          options: titled('run.trim.title', { gestureEnabled: false }),
          linking: 'run/:id/trim',
        },
        ShareRun: {
          screen: ShareRun,
          options: titled('run.share.title'),
          linking: 'run/:id/share',
        },
        JoinGroup: {
          screen: JoinGroup,
          options: titled('groups.join.title'),
          linking: 'join/:code?',
        },
      },
    },
    SignedIn: {
      if: useIsSignedInToApp,
      screens: {
        CreateGroup: {
          screen: CreateGroup,
          options: titled('groups.create.title'),
          linking: 'new-group',
        },
        GroupDetail: {
          screen: GroupDetail,
          options: titled('groups.detail.title'),
          linking: 'group/:id',
        },
        CreateChallenge: {
          screen: CreateChallenge,
          options: titled('groups.challenge.create'),
          linking: 'group/:id/new-challenge',
        },
      },
    },
    SignedOut: {
      if: useIsSignedOut,
      screens: {
        SignIn: { screen: SignIn, options: titled('signIn.title'), linking: 'sign-in' },
        SignInCode: {
          screen: SignInCode,
          options: titled('signIn.code.title'),
          linking: 'sign-in/code',
        },
      },
    },
    Anywhere: {
      screens: {
        NotFound: { screen: () => <NotFound />, options: titled('common.appName'), linking: '*' },
      },
    },
  },
})

export const Navigator = createStaticNavigation(ScreenStack)

type ScreenStackType = typeof ScreenStack

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's type
  interface RootNavigator extends ScreenStackType {}
}
