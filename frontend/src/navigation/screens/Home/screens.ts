import { titled } from '../../screenOptions'
import { LocationHelp } from './LocationHelp'

export const homeScreens = {
  LocationHelp: {
    screen: LocationHelp,
    options: titled('permissions.help.screen'),
    linking: 'location',
  },
}
