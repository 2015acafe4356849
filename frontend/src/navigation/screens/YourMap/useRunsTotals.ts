import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import {
  formatDayInSentence,
  formatMinutes,
  formatNumber,
  needsYear,
} from '../../../locales/format'
import { useRunIndex } from '../../../stores/runs'
import { useToday } from '../../../stores/today'

/** "24 runs since November", and "11 h 20 min outside". */
export function useRunsTotals() {
  const { t } = useTranslation()
  const index = useRunIndex()
  const today = useToday()
  const seconds = useMemo(() => index.reduce((sum, run) => sum + run.activeSeconds, 0), [index])
  const first = index.at(-1)?.day ?? today
  const runs = t('yourMap.runs', { count: index.length, shown: formatNumber(index.length) })
  const month = formatDayInSentence(first, needsYear(first, today) ? 'month' : 'monthName')
  const isRecent = index.length === 1 || first.slice(0, 7) >= today.slice(0, 7)
  return {
    runs: t(isRecent ? 'yourMap.soFar' : 'yourMap.since', { runs, month }),
    outside: t('yourMap.outside', { time: formatMinutes(seconds) }),
  }
}
