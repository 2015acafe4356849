import { cues } from '../frontend/src/locales/en/cues'
import { cues as spanish } from '../frontend/src/locales/es/cues'
import { expect, test } from './support/fixtures'

/** Stands in for the browser's voice and motor, and notes what they were given across reloads. */
async function listenTo({ context }, { lines } = cues) {
  const heard = []
  const kindOf = (text) => Object.keys(lines).find((kind) => lines[kind].includes(text))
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

test('a whole walk and jog outing, with a pause and a restart', async ({ phone }) => {
  const { spoken, kinds, pulses } = await listenTo(phone)
  const turn = phone.page.getByTestId('turn')
  async function goUntil(seconds) {
    const now = secondsOf(await phone.figure('time').textContent())
    await phone.jog((seconds - now) * 2.5, 10)
  }
  await phone.beginAsGuest()
  await phone.tap('Walk and jog cues are off')
  await phone.choose(/Mostly walking/)
  for (let step = 0; step < 2; step++) await phone.tap('Turn for home: longer')
  await phone.back()
  await expect(phone.button(/Cues: mostly walking, turn for home at 8\smin/)).toBeVisible()

  await phone.start()
  await expect(turn).toHaveText('Easy walk')
  await goUntil(305)
  await expect(turn).toHaveText('Gentle jog')
  await goUntil(360)
  await expect(turn).toHaveText('Walk')

  await phone.tap('Pause')
  await phone.context.clock.fastForward(240_000)
  expect(kinds()).toEqual(['warmUp', 'jog', 'walk'])
  await phone.tap('Resume')
  await goUntil(390)
  await phone.page.reload()
  await goUntil(510)
  await expect(phone.text('Head for home when you like')).toBeVisible()
  await phone.finish()
  await phone.context.clock.fastForward(300_000)

  expect(kinds()).toEqual(['warmUp', 'jog', 'walk', 'walkNow', 'jog', 'turnHome', 'walk'])
  expect(pulses()).toEqual([1, 2, 1, 1, 2, 3, 1])
  // The clock on the screen is read as each line begins. Fixes here come every four seconds.
  const dueAt = [2, 300, 330, 360, 450, 480, 488]
  spoken().forEach(({ clock }, i) =>
    expect(Math.abs(secondsOf(clock) - dueAt[i])).toBeLessThanOrEqual(12),
  )
  expect(new Set(spoken().map(({ text }) => text)).size).toBe(7)
})

test('muting outlasts a restart, but not the run', async ({ phone }) => {
  const { kinds } = await listenTo(phone)
  await phone.beginAsGuest()
  await phone.tap('Walk and jog cues are off')
  await phone.choose(/My own lengths/)
  for (let step = 0; step < 4; step++) await phone.tap('First walk: shorter')
  await expect(phone.page.getByRole('group', { name: 'First walk' })).toContainText('1 min')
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
  await expect(phone.page.getByRole('radio', { name: 'Sin avisos' })).toBeChecked()
  await phone.page.evaluate(() => (window.voiceFails = true))
  await phone.tap(spanish.hear)
  await expect(phone.text(spanish.noVoice)).toBeVisible()
})

for (const [locale, own] of [
  ['en-IE', 'My own lengths'],
  ['es-ES', 'Mis propios tiempos'],
])
  test(`every choice of cues is in view, with the runner's own lengths too: ${locale}`, async ({
    phone,
    newPhone,
  }) => {
    await phone.beginAsGuest()
    const storageState = await phone.context.storageState()
    const { page, choose } = await newPhone({ locale, storageState })
    await page.goto('/cues')
    await choose(own)
    await expect(page.getByRole('radio').last()).toBeInViewport({ ratio: 1 })
  })
