import { screenAt, titled } from '../../screenOptions'
import { Cues } from '../Cues/Cues'
import { Thoughts } from '../Thoughts/Thoughts'
import { LocationHelp } from './LocationHelp'

export const homeScreens = {
  Cues: screenAt('cues', () => Cues, titled('cues.screen')),
  Thoughts: screenAt('first-weeks', () => Thoughts, titled('thoughts.screen')),
  LocationHelp: screenAt('location', () => LocationHelp, titled('permissions.help.screen')),
}
