import {
  button,
  holdToFinish,
  kill,
  move,
  openAsGuest,
  owner,
  press,
  recorder,
  screen,
  setAppState,
  settle,
  shows,
  startProcess,
  tap,
} from '../../testing/app'
import { currentPhone as phone } from '../../testing/phone'
import { callTask } from '../../testing/sensors'
import { TEXTS } from '@relaxed/core/words/languages'

const SHORT_TURNS = { rhythm: 'own', own: { warmUp: 60, jog: 30, walk: 30 } }
let startedAt

const vibrations = () =>
  require('react-native').Vibration.vibrate.mock.calls.map(([pattern]) => pattern)
const kindOf = ({ text, language }) =>
  Object.entries(TEXTS[language].app.cues.lines).find(([, lines]) =>
    lines.some((line) => text.startsWith(line)),
  )[0]
const kinds = () => phone().spoken.map(kindOf)
const choose = (settings) => require('../services/profile').editPreferences(owner(), settings)

/** A run in a locked phone, in a process that has never had a screen. */
async function startWithoutScreens(settings) {
  await startProcess()
  choose(settings)
  await setAppState('active')
  startedAt = Date.now()
  await settle(() => recorder().start())
  await setAppState('background')
}

test('cues come from the location task, on time and over music, which then comes back', async () => {
  await startWithoutScreens(SHORT_TURNS)
  await move(130)
  expect(kinds()).toEqual(['warmUp', 'jog', 'walk', 'jog'])
  const lateness = phone().spoken.map(({ at }, i) => (at - startedAt) / 1000 - [2, 60, 90, 120][i])
  for (const seconds of lateness)
    expect(seconds >= 0 && seconds <= (phone().os === 'ios' ? 1 : 6)).toBe(true)
  expect([phone().spoken.every(({ musicLowered }) => musicLowered), phone().musicLowered]).toEqual([
    true,
    false,
  ])
  expect(vibrations().slice(0, 2)).toEqual(
    phone().os === 'ios'
      ? [[0], [0, 700]]
      : [
          [0, 400, 700],
          [0, 400, 300, 400, 700],
        ],
  )
})

test('fixes that were held back and come all at once give the present turn, and no backlog', async () => {
  await startWithoutScreens(SHORT_TURNS)
  await move(10)
  await settle(async () => {
    const from = Date.now()
    jest.setSystemTime(from + 218_000)
    const coords = { latitude: phone().place.lat, longitude: phone().place.lon, accuracy: 5 }
    for (let second = 5; second <= 218; second += 5)
      await callTask({ locations: [{ timestamp: from + second * 1000, coords }] })
  })
  expect(kinds()).toEqual(['warmUp', 'walkNow'])
})

test('a voice that fails or hangs disturbs neither the run nor the music, and recovers', async () => {
  await startWithoutScreens({ ...SHORT_TURNS, own: { warmUp: 60, jog: 60, walk: 60 } })
  for (const voice of ['failing', 'dead', 'dead']) {
    phone().voice = voice
    await move(44)
    await settle(undefined, 10_000)
    expect([phone().spoken, phone().musicLowered]).toEqual([[], false])
  }
  phone().voice = null
  await move(20)
  expect([kinds(), vibrations().length]).toEqual([['jog'], 4])
  expect(recorder().readout().distanceM).toBeGreaterThan(350)
})

test('a restart repeats nothing, and Finish stops a line halfway', async () => {
  phone().language = 'es'
  await startWithoutScreens({ ...SHORT_TURNS, output: 'voice' })
  await move(70)
  await startProcess()
  phone().voice = 'talking'
  await move(27)
  expect([kinds(), phone().spoken[0].language, vibrations()]).toEqual([
    ['warmUp', 'jog', 'walk'],
    'es',
    [],
  ])
  expect(phone().musicLowered).toBe(true)
  await settle(() => void recorder().finish())
  expect(phone().musicLowered).toBe(false)
  await settle(undefined, 120_000)
  expect(kinds()).toHaveLength(3)
})

test('stepping the length past half ways that have gone says nothing until the chosen one', async () => {
  await startWithoutScreens({ rhythm: 'byFeel' })
  jest.setSystemTime(startedAt + 560_000)
  for (const minutes of [5, 15, 20]) {
    choose({ outingLength: minutes * 60 })
    await move(10)
  }
  expect(kinds()).toEqual([])
  await move(20)
  expect(kinds()).toEqual(['turnHome'])
})

test('a full phone repeats no cue, and vibration alone says nothing', async () => {
  await startWithoutScreens({ ...SHORT_TURNS, output: 'vibration' })
  phone().diskFull = true
  await move(100)
  expect([phone().spoken, vibrations().length]).toEqual([[], 3])
})

test('one tap mutes voice and vibration and leaves the word, and a full phone says a choice was not kept', async () => {
  await openAsGuest(() => choose(SHORT_TURNS))
  await tap('Start')
  await move(10)
  await tap('Mute cues')
  await move(55)
  expect([kinds(), vibrations().length, shows('Gentle jog')]).toEqual([['warmUp'], 1, true])
  await tap('Unmute cues')
  await move(1)
  expect(kinds()).toEqual(['warmUp', 'jogNow'])

  phone().diskFull = true
  await tap('Cue settings')
  await press(screen().getByRole('radio', { name: /No cues/ }))
  expect([shows(/free some space and try again/), shows('How cues reach you')]).toEqual([
    true,
    true,
  ])
})

test('“No cues” ends the turn for home and the closing line too', async () => {
  await startWithoutScreens({ rhythm: 'walking', outingLength: 300 })
  await move(10)
  choose({ rhythm: 'none' })
  await move(300)
  expect([kinds(), vibrations().length]).toEqual([['justWalk'], 1])
})

test('muted, the way home is still on screen, and the first turn that is heard says its length', async () => {
  await openAsGuest(() => choose({ ...SHORT_TURNS, outingLength: 300 }))
  await tap('Start')
  await tap('Mute cues')
  await move(155)
  expect([shows('Head for home when you like'), shows('Muted for this run')]).toEqual([true, true])
  await tap('Pause')
  await tap('Unmute cues')
  await tap('Resume')
  await move(10)
  await move(20)
  expect(phone().spoken.at(-1).text).toMatch(/jog.*It lasts about 30 seconds\.$/i)
})

test.each([
  ['the runner resumes it', () => openAsGuest().then(() => tap('Resume'))],
  ['the system revives it', startProcess],
])('a run that was dead past its length names the present turn once %s', async (_, bringBack) => {
  await startWithoutScreens({ rhythm: 'mostlyWalking', outingLength: 600 })
  await move(20)
  await kill()
  jest.setSystemTime(Date.now() + 660_000)
  // Only Android starts the app's code for a fix.
  await (phone().os === 'ios' ? openAsGuest().then(() => tap('Resume')) : bringBack())
  await move(10)
  expect(kinds()).toEqual(['warmUp', 'walkNow'])
})

test('the eye on Live run shows the figures there, and leaves them quiet everywhere else', async () => {
  await openAsGuest(() => choose({ quietFigures: true }))
  await tap('Start')
  await move(70)
  await tap('Show all figures')
  expect(shows('Current pace')).toBe(true)
  await holdToFinish()
  expect([Boolean(button('Save')), shows(/kcal/i)]).toEqual([true, false])
})
