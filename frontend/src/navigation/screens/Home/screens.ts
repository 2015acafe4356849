import { titled } from '../../screenOptions'
import { Cues } from '../Cues/Cues'
import { Thoughts } from '../Thoughts/Thoughts'
import { LocationHelp } from './LocationHelp'

export const homeScreens = {
  Cues: { screen: Cues, options: titled('cues.screen'), linking: 'cues' },
  Thoughts: { screen: Thoughts, options: titled('thoughts.screen'), linking: 'first-weeks' },
  LocationHelp: {
    screen: LocationHelp,
    options: titled('permissions.help.screen'),
    linking: 'location',
  },
}
