import { occasionOf, timeOfDayOf } from '@relaxed/core/habits/outing'
import type { Recording } from '@relaxed/core/schemas/run'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useRunIndex } from '../../../../stores/runs'
import { useIsRestoring } from '../../../../stores/sync'

/** One line about this outing. It holds still while the run is saved and the screen slides away. */
export function useWarmLine(run: Recording): string {
  const { t } = useTranslation()
  const [savedBefore] = useState(useRunIndex())
  // Until a new phone has all the runs, it cannot tell a first outing or a return.
  const [isRestoring] = useState(useIsRestoring())
  const { occasion, turn } = isRestoring
    ? { occasion: timeOfDayOf(run), turn: 0 }
    : occasionOf(run, savedBefore)
  if (occasion === 'first') return t('run.summary.first')
  // "1 minutes" would need a plural of every line.
  const minutes = Math.round(run.activeSeconds / 60)
  const subject = occasion === 'minutes' && minutes < 2 ? 'route' : occasion
  const lines: readonly string[] = t(`run.summary.warm.${subject}`, {
    returnObjects: true,
    minutes,
  })
  return lines[turn % lines.length] ?? ''
}
