import { titled } from '../../screenOptions'
import { YourMap } from '../YourMap/YourMap'
import { FullMap } from './FullMap'
import { RunDetail } from './RunDetail'
import { ShareRun } from './ShareRun'

export const historyScreens = {
  RunDetail: { screen: RunDetail, options: titled('run.detail.title'), linking: 'run/:id' },
  // A swipe to go back would fight with dragging.
  FullMap: {
    screen: FullMap,
    options: titled('run.map.title', { gestureEnabled: false }),
    linking: 'run/:id/map',
  },
  YourMap: {
    screen: YourMap,
    options: titled('yourMap.title', { gestureEnabled: false }),
    linking: 'map',
  },
  ShareRun: { screen: ShareRun, options: titled('run.share.title'), linking: 'run/:id/share' },
}
