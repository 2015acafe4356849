import { lengthsOf, NO_CUES, RHYTHMS } from '@relaxed/core/cues/settings'
import { TEXTS } from './languages'

const NAMES = {
  en: { jog: /jog/i, walk: /walk/i, turnHome: /home/i },
  es: { jog: /trot/i, walk: /camin/i, turnHome: /casa/i },
}

describe.each(Object.keys(TEXTS))('spoken lines in %s', (language) => {
  const { lines } = TEXTS[language].app.cues
  const { jog, walk, turnHome } = NAMES[language]

  test('each names what it invites, and has no figure in it', () => {
    const lacking = (name, ...lists) =>
      lists.flat().filter((line) => !name.test(line) || /\d/.test(line))
    expect([
      ...lacking(jog, lines.jog, lines.jogNow),
      ...lacking(walk, lines.warmUp, lines.walk, lines.walkNow),
      ...lacking(turnHome, lines.turnHome),
    ]).toEqual([])
  })

  test('an hour of any named rhythm repeats none', () => {
    const rounds = RHYTHMS.flatMap((rhythm) => lengthsOf({ ...NO_CUES, rhythm }) ?? []).map(
      (lengths) => Math.ceil((3600 - lengths.warmUp) / (lengths.jog + lengths.walk)),
    )
    for (const list of [lines.jog, lines.walk])
      expect(new Set(list).size).toBeGreaterThanOrEqual(Math.max(...rounds))
  })
})
