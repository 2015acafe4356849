import { screenAt, titled } from '../../screenOptions'
import { CurrentRun } from './CurrentRun'
import { LiveMap } from './Live/LiveMap'
import { TrimRun } from './Trim/TrimRun'

export const runScreens = {
  CurrentRun: screenAt('now', () => CurrentRun, titled('live.title')),
  // A swipe to go back would fight with dragging.
  LiveMap: screenAt('now/map', () => LiveMap, titled('live.routeSoFar', { gestureEnabled: false })),
  TrimRun: screenAt('run/:id/trim', () => TrimRun, titled('trim.title', { gestureEnabled: false })),
}
