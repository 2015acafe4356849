import { knownTimeZone } from '../calendar'
import type { LeftOutPart } from '../recording/leftOut/parts'
import type { Interval } from '../track/timeline'
import type { FileProblem } from './fileError'
import type { FoundTrack } from './archives/walkArchive'
import type { NamedSource } from './bytes/byteSource'
import type { NotAdded } from './rules/runsOf'
import type { Outing } from './sameOuting'

const NAMES_KEPT = 5
const MOST_NAMED = 20_000

/** An activity that was not added, or not all of it. */
export interface LeftOut {
  reason: NotAdded['reason'] | 'inPart'
  title: string
  /** When it began, or an index's own words for that. */
  date?: number | string
  timeZone?: string
  /** Where to read it again, and the time that it covers if the file has been read. */
  origin?: { file: NamedSource; found: FoundTrack; interval?: Interval }
  /** The run that was added without these parts. */
  added?: Outing
  parts?: LeftOutPart[]
}

export interface ImportReport {
  added: number
  alreadyHere: number
  leftOut: LeftOut[]
  /** Those that the list had no room for. */
  moreLeftOut: number
  /** Points of the added runs that had no time or position. */
  skippedPoints: number
  /** Each reason once, with the first few files that it applies to. */
  problems: { problem: FileProblem; count: number; names: string[] }[]
  stopped: boolean
}

export const emptyReport = (): ImportReport => ({
  added: 0,
  alreadyHere: 0,
  leftOut: [],
  moreLeftOut: 0,
  skippedPoints: 0,
  problems: [],
  stopped: false,
})

export function listLeftOut(report: ImportReport, activity: LeftOut) {
  // Copied by code point, so that a title does not keep its whole file's text in memory.
  const title = [...activity.title.trim().slice(0, 160)].slice(0, 80).join('')
  const timeZone = knownTimeZone(activity.timeZone)
  if (report.leftOut.length < MOST_NAMED) report.leftOut.push({ ...activity, title, timeZone })
  else report.moreLeftOut++
}

export function listProblem({ problems }: ImportReport, problem: FileProblem, name: string) {
  const listed = problems.find((entry) => entry.problem === problem)
  if (!listed) return void problems.push({ problem, count: 1, names: [name] })
  listed.count++
  if (listed.names.length < NAMES_KEPT && !listed.names.includes(name)) listed.names.push(name)
}

export const countProblems = ({ problems }: ImportReport) =>
  problems.reduce((sum, { count }) => sum + count, 0)

export const countOutcomes = (report: ImportReport) =>
  report.added +
  report.alreadyHere +
  report.leftOut.length +
  report.moreLeftOut +
  countProblems(report)
