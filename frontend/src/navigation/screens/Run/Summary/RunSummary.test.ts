import {
  choose,
  holdToFinish,
  jog,
  openAsGuest,
  recorder,
  screen,
  settle,
  tap,
} from '../../../../../testing/app'
import { currentPhone as phone } from '../../../../../testing/phone'

const native = (type) => screen().UNSAFE_root.findAllByType(type)
const gridShows = () => native('RNSVGPath').some(({ props }) => props.testID === 'route-line')
const figures = () =>
  ['time', 'distance', 'averagePace', 'calories', 'steps'].filter((name) =>
    screen().queryByTestId(`figure-${name}`),
  )

test("the route draws itself on the grid, and the phone's map only ever gets it finished", async () => {
  phone().settings.hasAndroidMapsKey = true
  await openAsGuest()
  await tap('Start')
  await jog(1200)
  await settle(() => recorder().finish())
  await tap('Private. It stays on this phone.')
  const [{ props: map }] = native('MapView')
  await settle(map.onMapReady ?? map.onMapLoaded, 100)
  expect(gridShows()).toBe(true)
  for (let frame = 0; frame < 10; frame++) await settle(undefined, 200)
  const markers = ['distance', 'start', 'finish'].map(
    (name) => screen().queryAllByTestId(`${name}-marker`).length,
  )
  expect([gridShows(), markers, native('Polyline').length, map.native.redraws]).toEqual([
    false,
    [1, 1, 1],
    1,
    0,
  ])
})

test('with no group, sharing is one line, which opens the choice and leaves it open', async () => {
  await openAsGuest()
  await tap('Start')
  await jog(200)
  await holdToFinish()
  expect(screen().queryAllByRole('radio')).toEqual([])
  await tap('Private. It stays on this phone.')
  await choose('Shared to my groups')
  await choose('Private')
  expect(screen().getAllByRole('radio')).toHaveLength(2)
})

test('quiet figures leave out pace and calories, on each screen until asked for there', async () => {
  await openAsGuest(() =>
    require('../../../../stores/preferences').updatePreferences({ quietFigures: true }),
  )
  await tap('Start')
  await jog(200)
  await holdToFinish()
  for (const next of ['Save', 'Lovely']) {
    expect([figures(), screen().queryByText('Pace along the way')]).toEqual([
      ['time', 'distance', 'steps'],
      null,
    ])
    await tap('All figures')
    expect(figures()).toHaveLength(5)
    await tap(next)
  }
  expect(screen().getByText('Pace along the way')).toBeTruthy()
})

test('a long run shows its live line at Finish, and the summary once it is reviewed', async () => {
  await openAsGuest()
  await tap('Start')
  await jog(300)
  jest.spyOn(recorder(), 'activeMs').mockReturnValue(2 * 3600_000)
  await settle(() => recorder().finish())
  expect([Boolean(screen().queryByLabelText('Your route so far')), figures()]).toEqual([true, []])
  await settle(undefined, 100)
  expect(figures()).toContain('distance')
})
