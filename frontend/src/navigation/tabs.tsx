import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { GreetingHeader } from '../components/Layout/GreetingHeader'
import { Icon } from '../components/Basics/Icon'
import { i18n } from '../locales/i18n'
import { DARK, FONT_FAMILY, LIGHT } from '../theme'
import { screenAt } from './screenOptions'
import { Badges } from './screens/Badges/Badges'
import { GroupList } from './screens/Groups/GroupList'
import { History } from './screens/History/History'
import { Home } from './screens/Home/Home'
import { Profile } from './screens/Profile/Profile'

const ICONS = {
  home: 'home',
  history: 'map',
  badges: 'ribbon',
  groups: 'people',
  profile: 'person',
} as const

const tab = (name: keyof typeof ICONS) => () => ({
  title: i18n.t(`common.tabs.${name}`),
  tabBarAccessibilityLabel: i18n.t(`common.tabs.${name}`),
  tabBarIcon: ({ focused }: { focused: boolean }) => (
    <Icon
      name={focused ? ICONS[name] : `${ICONS[name]}-outline`}
      tone={focused ? 'green' : 'muted'}
      size={24}
    />
  ),
})

export const Tabs = createBottomTabNavigator({
  screenOptions: ({ theme }) => ({
    header: ({ options, route, navigation }) => (
      <GreetingHeader
        title={route.name === 'Home' ? undefined : options.title}
        onAvatarPress={() => navigation.navigate('Profile')}
      />
    ),
    tabBarInactiveTintColor: (theme.dark ? DARK : LIGHT).muted,
    tabBarLabelPosition: 'below-icon',
    // Five labels cannot grow and still fit. iOS enlarges one on a long press.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: {
      fontSize: 11,
      lineHeight: 13,
      ...(FONT_FAMILY && { fontFamily: FONT_FAMILY }),
    },
    tabBarIconStyle: { height: 25 },
  }),
  screens: {
    Home: screenAt('', () => Home, tab('home')),
    History: screenAt('history', () => History, tab('history')),
    Badges: screenAt('badges', () => Badges, tab('badges')),
    Groups: screenAt('together', () => GroupList, tab('groups')),
    Profile: screenAt('profile', () => Profile, tab('profile')),
  },
})
