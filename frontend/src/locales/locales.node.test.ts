import { en } from '@relaxed/core/words/en/index'
import { dailyMessages as englishDaily } from '@relaxed/core/words/en/dailyMessages'
import { es } from '@relaxed/core/words/es/index'
import { dailyMessages as spanishDaily } from '@relaxed/core/words/es/dailyMessages'

const linesOf = (node, path = '') =>
  typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node).flatMap(([key, child]) => linesOf(child, path ? `${path}.${key}` : key))

const english = linesOf({ ...en, daily: englishDaily })
const spanish = linesOf({ ...es, daily: spanishDaily })

const PROMISES = ['welcome.promise']

const PRESSURE = {
  en: /\b(best|records?|fast(er|est)|slow(er|est)|behind|lost|lose|miss(ed)?|goals?|targets?|rank(ing)?s?|leaderboard|beat|better|compare|harder|push|should|must|failed|streak)\b/i,
  es: /(?<!\p{L})(mejor(es|a|ar)?|récords?|rápid[oa]s?|atrasad[oa]|perdid[oa]|pierdes|fallaste|metas?|objetivos?|clasificaci(ón|ones)|supera(r|te)|compara|debes|deberías|racha|esfuérzate)(?!\p{L})/iu,
}

test('both languages have every line, with the same blanks to fill', () => {
  const outline = (lines) =>
    Object.fromEntries(lines.map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]))
  expect(outline(spanish)).toEqual(outline(english))
  const untranslated = spanish.filter(
    ([key, text]) => !text.trim() || text === Object.fromEntries(english)[key],
  )
  expect(untranslated.map(([key]) => key).sort()).toEqual([
    'common.appName',
    'run.graph.pace',
    'run.hoursAndMinutes',
    'run.map.north',
    'run.minutes',
  ])
})

test('there are at least 60 different daily messages in each', () => {
  for (const messages of [englishDaily, spanishDaily])
    expect(new Set(messages).size).toBeGreaterThanOrEqual(60)
})

test.each([
  ['en', english],
  ['es', spanish],
])('%s has pressure words only where it promises their absence', (language, lines) => {
  const pressing = lines.filter(([, text]) => PRESSURE[language].test(text.replace(/{{\w+}}/g, '')))
  expect(pressing.map(([key]) => key)).toEqual(PROMISES)
})

test.each([
  ['en', english, /\b(outings?|workouts?)\b/i],
  ['es', spanish, /\b(carrera|entrenamientos?)\b/i],
])('%s has one noun for a run', (_, lines, otherNouns) => {
  expect(lines.filter(([, text]) => otherNouns.test(text))).toEqual([])
})
