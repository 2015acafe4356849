import { titled } from '../../screenOptions'
import { CurrentRun } from './CurrentRun'
import { LiveMap } from './LiveMap'
import { TrimRun } from './TrimRun'

export const runScreens = {
  CurrentRun: { screen: CurrentRun, options: titled('live.title'), linking: 'now' },
  // A swipe to go back would fight with dragging.
  LiveMap: {
    screen: LiveMap,
    options: titled('live.routeSoFar', { gestureEnabled: false }),
    linking: 'now/map',
  },
  TrimRun: {
    screen: TrimRun,
    options: titled('trim.title', { gestureEnabled: false }),
    linking: 'run/:id/trim',
  },
}
