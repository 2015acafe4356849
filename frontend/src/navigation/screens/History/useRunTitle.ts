import { dayOfRun } from '@relaxed/core/calendar'
import { timeOfDayOf } from '@relaxed/core/habits/outing'
import type { Run } from '@relaxed/core/schemas/run'
import { useTranslation } from 'react-i18next'
import { formatDay } from '../../../locales/format'

/** "Wednesday morning". */
export function useRunTitle(run: Pick<Run, 'startedAt' | 'timeZone'>): string {
  const { t } = useTranslation()
  return t(`run.detail.at.${timeOfDayOf(run)}`, { weekday: formatDay(dayOfRun(run), 'weekday') })
}
