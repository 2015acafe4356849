import { createStaticNavigation } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { guardTaps } from '../components/Layout/DoubleTapGuard'
import { Toasts } from '../components/Messages/Toasts'
import { useAccount, useStage } from '../stores/account'
import { FONT_FAMILY } from '../theme'
import { draggable, headless, screenAt, titled } from './screenOptions'
import { Cues } from './screens/Cues/Cues'
import { ImportRuns } from './screens/Files/ImportRuns'
import { CreateChallenge } from './screens/Groups/Challenges/CreateChallenge'
import { CreateGroup } from './screens/Groups/CreateGroup'
import { GroupDetail } from './screens/Groups/GroupDetail'
import { GroupSettings } from './screens/Groups/GroupSettings'
import { Invite } from './screens/Groups/Joining/Invite'
import { JoinGroup } from './screens/Groups/Joining/JoinGroup'
import { Members } from './screens/Groups/Members/Members'
import { FullMap } from './screens/History/FullMap'
import { RunDetail } from './screens/History/RunDetail'
import { ShareRun } from './screens/History/ShareRun'
import { LocationHelp } from './screens/Home/LocationHelp'
import { NotFound } from './screens/NotFound'
import { Onboarding } from './screens/Onboarding/Onboarding'
import { CurrentRun } from './screens/Run/CurrentRun'
import { LiveMap } from './screens/Run/Live/LiveMap'
import { TrimRun } from './screens/Run/Trim/TrimRun'
import { Thoughts } from './screens/Thoughts/Thoughts'
import { SignIn } from './screens/Welcome/SignIn'
import { SignInCode } from './screens/Welcome/SignInCode'
import { Welcome } from './screens/Welcome/Welcome'
import { YourMap } from './screens/YourMap/YourMap'
import { Tabs } from './tabs'

const useIsWelcome = () => useStage() === 'welcome'
const useIsOnboarding = () => useStage() === 'onboarding'
const useIsInApp = () => useStage() === 'app'
const useIsSignedOut = () => !useAccount()
const useIsSignedInToApp = () => [useIsInApp(), useAccount()].every(Boolean)

// The API owns /runs, /groups and /me, so no screen's path may begin with those.
const ScreenStack = createNativeStackNavigator({
  screenOptions: ({ theme: { colors } }) => ({
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerStyle: { backgroundColor: colors.background },
    headerTintColor: colors.text,
    headerTitleStyle: { fontFamily: FONT_FAMILY, fontWeight: '600' },
  }),
  layout: ({ children }) => (
    <>
      {children}
      <Toasts />
    </>
  ),
  screenListeners: { focus: guardTaps },
  groups: {
    Arriving: {
      if: useIsWelcome,
      screens: { Welcome: screenAt('welcome', () => Welcome, headless) },
    },
    GettingReady: {
      if: useIsOnboarding,
      screens: { Onboarding: screenAt('hello', () => Onboarding, headless) },
    },
    InApp: {
      if: useIsInApp,
      screens: {
        Tabs: { screen: Tabs, options: headless },
        Cues: screenAt('cues', () => Cues, titled('cues.screen')),
        Thoughts: screenAt('first-weeks', () => Thoughts, titled('thoughts.screen')),
        LocationHelp: screenAt('location', () => LocationHelp, titled('permissions.help.screen')),
        CurrentRun: screenAt('now', () => CurrentRun, titled('live.title')),
        LiveMap: screenAt('now/map', () => LiveMap, draggable('live.routeSoFar')),
        TrimRun: screenAt('run/:id/trim', () => TrimRun, draggable('trim.title')),
        RunDetail: screenAt('run/:id', () => RunDetail, titled('run.detail.title')),
        FullMap: screenAt('run/:id/map', () => FullMap, draggable('run.map.title')),
        YourMap: screenAt('map', () => YourMap, draggable('yourMap.title')),
        ShareRun: screenAt('run/:id/share', () => ShareRun, titled('run.share.title')),
        ImportRuns: screenAt('import', () => ImportRuns, titled('files.import')),
        // The server answers /join/CODE with a page of its own, so here the code is a query parameter.
        JoinGroup: screenAt('join', () => JoinGroup, titled('groups.join.title')),
      },
    },
    SignedIn: {
      if: useIsSignedInToApp,
      screens: {
        CreateGroup: screenAt('new-group', () => CreateGroup, titled('groups.create.title')),
        GroupDetail: screenAt('group/:id', () => GroupDetail, titled('groups.detail.title')),
        Members: screenAt('group/:id/members', () => Members, titled('groups.members.title')),
        GroupSettings: screenAt(
          'group/:id/settings',
          () => GroupSettings,
          titled('groups.settings.title'),
        ),
        Invite: screenAt('group/:id/invite', () => Invite, titled('groups.invite.title')),
        CreateChallenge: screenAt(
          'group/:id/new-challenge',
          () => CreateChallenge,
          titled('groups.challenge.create'),
        ),
      },
    },
    SignedOut: {
      if: useIsSignedOut,
      screens: {
        SignIn: screenAt('sign-in', () => SignIn, titled('signIn.title')),
        SignInCode: screenAt('sign-in/code', () => SignInCode, titled('signIn.code.title')),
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
