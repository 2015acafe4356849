import { averagePaceSecPerKm } from '@relaxed/core/figures'
import type { Run } from '@relaxed/core/schemas/run'
import { FigureGrid } from './FigureGrid'

export function RunFigures({
  run,
  calories,
}: {
  run: Pick<Run, 'distanceM' | 'activeSeconds' | 'steps'>
  calories: number
}) {
  const { distanceM: distance, activeSeconds: time, steps } = run
  return (
    <FigureGrid
      figures={{ distance, time, averagePace: averagePaceSecPerKm(run), calories, steps }}
    />
  )
}
