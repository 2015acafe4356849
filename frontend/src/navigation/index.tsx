import { createStaticNavigation } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { guardTaps } from '../components/Layout/DoubleTapGuard'
import { Toasts } from '../components/Messages/Toasts'
import { useAccount, useStage } from '../stores/account'
import { FONT_FAMILY } from '../theme'
import { headless, screenAt, titled } from './screenOptions'
import { fileScreens } from './screens/Files/screens'
import { groupScreens, inviteScreens } from './screens/Groups/screens'
import { historyScreens } from './screens/History/screens'
import { homeScreens } from './screens/Home/screens'
import { NotFound } from './screens/NotFound'
import { Onboarding } from './screens/Onboarding/Onboarding'
import { runScreens } from './screens/Run/screens'
import { signInScreens } from './screens/Welcome/screens'
import { Welcome } from './screens/Welcome/Welcome'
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
        ...homeScreens,
        ...runScreens,
        ...historyScreens,
        ...fileScreens,
        ...inviteScreens,
      },
    },
    SignedIn: { if: useIsSignedInToApp, screens: groupScreens },
    SignedOut: { if: useIsSignedOut, screens: signInScreens },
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
