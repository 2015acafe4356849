import { screenAt, titled } from '../../screenOptions'
import { YourMap } from '../YourMap/YourMap'
import { FullMap } from './FullMap'
import { RunDetail } from './RunDetail'
import { ShareRun } from './ShareRun'

export const historyScreens = {
  RunDetail: screenAt('run/:id', () => RunDetail, titled('run.detail.title')),
  // A swipe to go back would fight with dragging.
  FullMap: screenAt(
    'run/:id/map',
    () => FullMap,
    titled('run.map.title', { gestureEnabled: false }),
  ),
  YourMap: screenAt('map', () => YourMap, titled('yourMap.title', { gestureEnabled: false })),
  ShareRun: screenAt('run/:id/share', () => ShareRun, titled('run.share.title')),
}
