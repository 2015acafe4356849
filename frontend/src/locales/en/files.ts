import { GPX_PROBLEMS } from '@relaxed/core/gpx/gpxError'

export const files = {
  import: 'Import from a GPX file',
  added_one: '{{count}} run added, as Private.',
  added_other: '{{count}} runs added, as Private.',
  alreadySaved_one: '{{count}} run was already here.',
  alreadySaved_other: '{{count}} runs were already here.',
  skippedPoints_one: '{{count}} point had no time or position and was left out.',
  skippedPoints_other: '{{count}} points had no time or position and were left out.',
  shortRuns_one: '{{count}} track was too short to save.',
  shortRuns_other: '{{count}} tracks were too short to save.',
  problem: GPX_PROBLEMS,
}
