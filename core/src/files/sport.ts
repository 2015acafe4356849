export type Sport = 'onFoot' | 'other'

// Strava writes its index in the account's language.
const OTHER =
  /cycl|bik|(?<!st)rid(e|ing)|mtb|swim|ski|snowboard|skat|\browing|kayak|canoe|paddl|surf|sail|boat|driv|motor|vehicle|\bcar\b|\btrain\b|\bbus\b|fly|flight|horse|golf|soccer|football|tennis|v[eé]lo|vtt|bici|cicl|pedal|\brad|fahrt|fiets|nata[ctç]|nuot|schwimm|eislauf|zwem|esqu[ií]|rower|narci|pływ|велос|плаван|лыж|cykel|sykkel|pyörä|badminton|bádminton|squash|p[aá]del|yoga|weight|crossfit|elliptic/i
const ON_FOOT =
  /run|jog|walk|hik|trek|trail|foot|snowshoe|mountaineer|orienteer|carrera|correr|corrida|corsa|camin|cammin|sender|[àa] pied|marche|randonn|lauf|wander|spazier|wandel|hardlo|wheelchair|silla de ruedas|raquetas|excursi|paseo|bieg|spacer|бег|ходьб/i
const UNSPECIFIC = /^(|other|generic|unknown|all|multisport|\d+)$/i

/** From free text, where a word that is not known says nothing. */
export function sportNamed(label: string): Sport | undefined {
  if (OTHER.test(label)) return 'other'
  return ON_FOOT.test(label) ? 'onFoot' : undefined
}

/** From a format's own list of sports, where whatever is not on foot is another sport. */
export const sportListed = (label: string): Sport | undefined =>
  UNSPECIFIC.test(label) ? undefined : (sportNamed(label) ?? 'other')

const WORD_FOR_ON_FOOT = new RegExp(`(^|[^a-z])(${ON_FOOT.source})`, 'i')

/** A title such as "Morning Run" vouches for a quick pace. It never makes a run another sport. */
export const isTitledOnFoot = (title = '') => WORD_FOR_ON_FOOT.test(title) && !OTHER.test(title)
