import { NO_CUES, patternOf, RHYTHMS } from '@relaxed/core/cues/settings'
import { TEXTS } from '@relaxed/core/words/languages'

const NAMES = {
  en: { jog: /jog/i, walk: /walk/i, rest: /rest/i, turnHome: /home/i, closing: /plenty/i },
  es: { jog: /trot/i, walk: /camin/i, rest: /descans/i, turnHome: /casa/i, closing: /suficiente/i },
}

describe.each(Object.keys(TEXTS))('spoken lines in %s', (language) => {
  const { lines } = TEXTS[language].app.cues
  const { jog, walk, rest, turnHome, closing } = NAMES[language]

  test('each names what it invites, and has no figure in it', () => {
    const lacking = (name, ...lists) =>
      lists.flat().filter((line) => !name.test(line) || /\d/.test(line))
    expect([
      ...lacking(jog, lines.jog, lines.jogNow),
      ...lacking(walk, lines.warmUp, lines.justWalk, lines.walk, lines.walkNow, lines.lastWalk),
      ...lacking(rest, lines.rest, lines.restNow),
      ...lacking(closing, lines.closing),
      ...lacking(turnHome, lines.turnHome),
    ]).toEqual([])
  })

  test('no line that a walker hears speaks of jogging', () => {
    const { justWalk, walkNow, restNow, lastWalk } = lines
    const heard = [justWalk, lines.walk, walkNow, lines.rest, restNow, lastWalk]
    expect(
      [...heard, lines.turnHome, lines.closing].flat().filter((line) => jog.test(line)),
    ).toEqual([])
  })

  test('an hour of any named rhythm repeats none', () => {
    for (const { warmUp, round } of RHYTHMS.flatMap(
      (rhythm) => patternOf({ ...NO_CUES, rhythm }) ?? [],
    )) {
      const rounds = Math.ceil((3600 - warmUp) / (round[0].length + round[1].length))
      for (const { kind } of round) expect(new Set(lines[kind]).size).toBeGreaterThanOrEqual(rounds)
    }
  })
})
