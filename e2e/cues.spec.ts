import { cues } from '@relaxed/core/words/en/cues'
import { cues as spanish } from '@relaxed/core/words/es/cues'
import { expect, test } from './support/fixtures'

/** Stands in for the browser's voice and motor, and notes what they were given across reloads. */
async function listenTo({ context }, { lines } = cues) {
  const heard = []
  const kindOf = (text) =>
    Object.keys(lines).find((kind) => lines[kind].some((line) => text?.startsWith(line)))
  await context.exposeFunction('noteCue', (cue) => heard.push({ ...cue, kind: kindOf(cue.text) }))
  await context.addInitScript(() => {
    const clock = () => document.querySelector('[role=timer]')?.textContent
    speechSynthesis.speak = (line) => {
      window.noteCue({ text: line.text, language: line.lang, clock: clock() })
      queueMicrotask(() => line.dispatchEvent(new Event(window.voiceFails ? 'error' : 'end')))
    }
    navigator.vibrate = (pattern) => window.noteCue({ pulses: (pattern.length + 1) / 2 })
  })
  return {
    spoken: () => heard.filter(({ text }) => text),
    kinds: () => heard.flatMap(({ kind }) => kind ?? []),
    pulses: () => heard.flatMap(({ pulses }) => pulses ?? []),
  }
}

const secondsOf = (clock) => clock.split(':').reduce((sum, part) => sum * 60 + Number(part), 0)

test('someone who only taps Continue has twenty minutes with a middle and an end, through a pause and a restart', async ({
  phone,
}) => {
  const { spoken, kinds, pulses } = await listenTo(phone)
  const turn = phone.page.getByTestId('turn')
  async function goUntil(seconds, words) {
    const now = secondsOf(await phone.figure('time').textContent())
    await phone.jog((seconds - now) * 2.5, 20)
    await expect(turn).toHaveText(words)
  }
  await phone.page.goto('/')
  await phone.tap('Run without an account')
  for (let step = 0; step < 4; step++) await phone.tap('Continue')
  await expect(phone.button(/Cues: mostly walking, about 20\smin/)).toBeVisible()

  await phone.start()
  await goUntil(305, 'Gentle jog')
  await goUntil(360, 'Walk')
  await phone.tap('Pause')
  await phone.context.clock.fastForward(240_000)
  expect(kinds()).toEqual(['warmUp', 'jog', 'walk'])
  await phone.tap('Resume')
  await goUntil(390, 'Walk')
  await phone.page.reload()
  await goUntil(660, 'Walk')
  await expect(phone.text('Head for home when you like')).toBeVisible()
  await goUntil(1040, 'Easy walk')
  await goUntil(1210, 'That is plenty')
  const distance = await phone.figure('distance').textContent()
  await goUntil(1520, 'By feel')
  await expect(phone.figure('distance')).not.toHaveText(distance)
  await phone.finish()
  await phone.context.clock.fastForward(300_000)

  const expected = [
    ['warmUp', 2, 1],
    ['jog', 300, 2],
    ['walk', 330, 1],
    ['walkNow', 360, 1],
    ['jog', 450, 2],
    ['walk', 480, 1],
    ['jog', 600, 2],
    ['turnHome', 608, 3],
    ['walk', 630, 1],
    ['jog', 750, 2],
    ['walk', 780, 1],
    ['jog', 900, 2],
    ['walk', 930, 1],
    ['lastWalk', 1020, 1],
    ['closing', 1200, 4],
  ]
  expect(kinds()).toEqual(expected.map(([kind]) => kind))
  expect(pulses()).toEqual(expected.map(([, , pulses]) => pulses))
  // The clock on the screen is read as each line begins. Fixes here come every eight seconds.
  spoken().forEach(({ clock }, i) =>
    expect(Math.abs(secondsOf(clock) - expected[i][1])).toBeLessThanOrEqual(24),
  )
  const lines = spoken().map(({ text }) => text)
  expect(new Set(lines).size).toBe(expected.length)
  expect(lines.flatMap((line) => /It lasts about (.*)\./.exec(line)?.[1] ?? [])).toEqual([
    '5 minutes',
    '30 seconds',
    '2 minutes',
  ])
})

test('cues are chosen, muted and ended from a paused run, and a reopened one names its turn', async ({
  phone,
}) => {
  const { kinds } = await listenTo(phone)
  await phone.beginAsGuest()
  await phone.start()
  await phone.jog(100)
  await phone.tap('Pause')
  await phone.tap('Walk and jog cues are off')
  await phone.choose(/Just walking/)
  await phone.choose('10')
  await phone.back()
  await expect(phone.button('Mute cues')).toBeVisible()
  await phone.tap('Resume')
  await expect.poll(kinds).toEqual(['walkNow'])

  await phone.page.goto('about:blank')
  await phone.context.clock.fastForward(900_000)
  await phone.page.goto('/now')
  await phone.tap('Resume')
  await expect.poll(kinds).toEqual(['walkNow', 'walkNow'])

  await phone.tap('Cue settings')
  await phone.choose(/No cues/)
  await phone.back()
  await phone.jog(1600, 100)
  expect(kinds()).toHaveLength(2)
})

test('muting outlasts a restart, but not the run', async ({ phone }) => {
  const { kinds } = await listenTo(phone)
  await phone.beginAsGuest()
  await phone.tap('Walk and jog cues are off')
  await phone.choose(/My own lengths/)
  for (let step = 0; step < 4; step++) await phone.tap('First walk: shorter')
  await expect(phone.page.getByRole('group', { name: 'First walk' })).toContainText('1 min')
  await phone.confirm('Done')
  await phone.back()
  await phone.start()
  await expect.poll(kinds).toEqual(['warmUp'])
  await phone.tap('Mute cues')
  await phone.page.reload()
  await expect(phone.text('Muted for this run')).toBeVisible()
  await phone.jog(200)
  await expect(phone.page.getByTestId('turn')).toHaveText('Gentle jog')
  await phone.finish()
  await phone.save()
  expect(kinds()).toEqual(['warmUp'])

  await phone.page.goto('/')
  await phone.start()
  await expect.poll(kinds).toEqual(['warmUp', 'warmUp'])
})

test('a cue can be heard in Spanish before choosing, and a voice that fails says so', async ({
  newPhone,
}) => {
  const phone = await newPhone({ locale: 'es-ES' })
  const { spoken } = await listenTo(phone, spanish)
  await phone.page.goto('/')
  await phone.tap('Correr sin cuenta')
  await phone.tap(/Empiezo a correr/)
  await phone.tap(spanish.hear)
  await expect.poll(spoken).toMatchObject([{ kind: 'jog', language: 'es' }])
  await phone.page.evaluate(() => (window.voiceFails = true))
  await phone.tap(spanish.hear)
  await expect(phone.text(spanish.noVoice)).toBeVisible()
})

for (const [locale, { length }] of [
  ['en-IE', cues],
  ['es-ES', spanish],
])
  test(`every choice of cues is in view, with the runner's own length too: ${locale}`, async ({
    phone,
    newPhone,
  }) => {
    await phone.beginAsGuest()
    const storageState = await phone.context.storageState()
    const { page, choose } = await newPhone({ locale, storageState })
    await page.goto('/cues')
    await page.getByRole('radio').nth(3).click()
    await choose(length.own)
    await expect(page.getByRole('radio').last()).toBeInViewport({ ratio: 1 })
  })
