import { useTranslation } from 'react-i18next'
import { formatDayInSentence, formatNumber, needsYear } from '../../../locales/format'
import { useRunIndex } from '../../../stores/runs'
import { useToday } from '../../../stores/today'

/** "24 outings since November". */
export function useOutingsSentence(): string {
  const { t } = useTranslation()
  const index = useRunIndex()
  const today = useToday()
  const first = index.at(-1)?.day ?? today
  const outings = t('yourMap.outings', { count: index.length, shown: formatNumber(index.length) })
  if (index.length === 1 || first.slice(0, 7) >= today.slice(0, 7))
    return t('yourMap.soFar', { outings })
  const style = needsYear(first, today) ? 'month' : 'monthName'
  return t('yourMap.since', { outings, month: formatDayInSentence(first, style) })
}
