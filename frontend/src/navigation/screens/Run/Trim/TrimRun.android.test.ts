import { loopPoints, recordingOf } from '@relaxed/core/testing/routes'
import {
  choose,
  figure,
  fire,
  holdToFinish,
  jog,
  openApp,
  openAsGuest,
  owner,
  screen,
  services,
  settle,
  standStill,
  tab,
  tap,
} from '../../../../../testing/app'

const slider = (end) => screen().getByLabelText(`Where the run ${end}`)
const slide = (end, step) => fire(slider(end), 'valueChange', step)
const savedRun = () => owner().runs.readAll()[0]

test('a run left for five hours is cut a few metres at a time, at either end', async () => {
  const recording = recordingOf(loopPoints({ everySeconds: 1 }))
  const endedAt = new Date(Date.parse(recording.endedAt) + 5 * 3600_000).toISOString()
  await openAsGuest(() =>
    require('../../../../services/runs/runLibrary').addRun(
      owner(),
      { ...recording, endedAt, activeSeconds: 19_200 },
      { note: null, visibility: 'private' },
    ),
  )
  await tab('History')
  await tap(/3.00 km/)
  await tap(/Trim the run/)
  await tap('End a little earlier')
  expect([figure('distance'), figure('time')]).toEqual(['3.00', '20:00'])
  await tap('End a little earlier')
  await tap('Start a little later')
  expect(figure('distance')).toBe('2.98')
  await slide('starts', 90)
  await tap('Trim')
  await tap('Trim')
  const { distanceM, calories, startedAt, activeSeconds } = savedRun()
  expect(distanceM).toBeCloseTo(2000, -2)
  expect(calories).toBeCloseTo(distanceM * 0.07, -0.4)
  expect((Date.parse(startedAt) - Date.parse(recording.startedAt)) / 1000).toBeCloseTo(400, -2)
  expect(activeSeconds).toBeCloseTo(800, -2)
})

test('a trim on Run summary is there on reopening, after a restart too, and can be undone', async () => {
  await openAsGuest()
  await tap('Start')
  await jog(600)
  await holdToFinish()
  await tap(/Trim the run/)
  await slide('starts', 10)
  await slide('ends', 40)
  const trimmed = figure('distance')
  await tap('Trim')
  expect([figure('distance'), Number(trimmed) < 0.45]).toEqual([trimmed, true])

  await openApp()
  await tap(/Trim the run/)
  expect([slider('starts').props.value, slider('ends').props.value]).toEqual([10, 40])
  await slide('starts', 0)
  await slide('ends', slider('ends').props.maximumValue)
  await tap('Leave it untrimmed')
  expect([figure('distance'), figure('steps')]).toEqual(['0.60', '720'])
})

test('a trim that falls outside a run which is then ended early is let go', async () => {
  await openAsGuest()
  await tap('Start')
  await jog(300)
  await standStill(400)
  await holdToFinish()
  await tap('Keep it whole')
  const { updateDraft } = require('../../../../stores/run/summary')
  await settle(() => updateDraft({ trimFrom: Date.now() - 60_000 }))
  await tap('End where I stopped')
  await tap(/Trim the run/)
  expect(slider('starts').props.value ?? 0).toBe(0)
})

test('a shared run is saved hidden just as its preview was, through a trim and a restart', async () => {
  const preview = () =>
    screen()
      .UNSAFE_root.findAll(({ props }) => props.shape)
      .at(-1).props.shape
  await openAsGuest()
  await tap('Start')
  await jog(2500)
  await holdToFinish()
  await tap(/^Private/)
  await choose(/Shared/)
  await tap(/Trim the run/)
  await slide('starts', 40)
  await tap('Trim')
  const shown = preview()
  const { previewedZones } = services().draft.read()
  // The real start, the trimmed start and the finish.
  expect([shown.length, previewedZones.length]).toEqual([1, 3])

  await openApp()
  expect(preview()).toEqual(shown)
  await tap('Save')
  expect(savedRun().zones).toEqual(previewedZones)
})
