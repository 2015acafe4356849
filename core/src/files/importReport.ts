import type { FileProblem } from './fileError'

const NAMES_KEPT = 5

export interface ImportReport {
  added: number
  alreadyHere: number
  notOnFoot: number
  /** Points of the added runs that had no time or position. */
  skippedPoints: number
  /** Each reason once, with the first few files that it applies to. */
  problems: { problem: FileProblem; count: number; names: string[] }[]
  stopped: boolean
}

export const emptyReport = (): ImportReport => ({
  added: 0,
  alreadyHere: 0,
  notOnFoot: 0,
  skippedPoints: 0,
  problems: [],
  stopped: false,
})

export function addProblem({ problems }: ImportReport, problem: FileProblem, name: string) {
  const listed = problems.find((entry) => entry.problem === problem)
  if (!listed) return void problems.push({ problem, count: 1, names: [name] })
  listed.count++
  if (listed.names.length < NAMES_KEPT && !listed.names.includes(name)) listed.names.push(name)
}

export const countProblems = ({ problems }: ImportReport) =>
  problems.reduce((sum, { count }) => sum + count, 0)

export const countOutcomes = (report: ImportReport) =>
  report.added + report.alreadyHere + report.notOnFoot + countProblems(report)
