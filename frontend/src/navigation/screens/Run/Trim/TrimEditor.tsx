import { trimLimits, trimRun, trimSteps } from '@relaxed/core/route/trim'
import type { Recording } from '@relaxed/core/schemas/run'
import { countLeading } from '@relaxed/core/lists'
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Hint } from '../../../../components/Basics/Hint'
import { Card } from '../../../../components/Layout/Card'
import { Page } from '../../../../components/Layout/Page'
import { RouteMap } from '../../../../components/Route/RouteMap'
import { useRunDrawing } from '../../../../components/Route/useRunDrawing'
import { FigureGrid } from '../../../../components/Run/FigureGrid'
import { formatDistance, formatInstant } from '../../../../locales/format'
import { useProfile } from '../../../../stores/profile'
import { TrimControl } from './TrimControl'

interface Props {
  run: Recording
  /** Where an earlier trim put the ends, in epoch milliseconds. */
  from?: number | null
  to?: number | null
  /** Is given `run` itself while nothing is cut. */
  footer(trimmed: Recording): ReactNode
}

export function TrimEditor({ run, from = null, to = null, footer }: Props) {
  const { t } = useTranslation()
  const { units } = useProfile()
  const steps = useMemo(() => trimSteps(run), [run])
  // Kept as times, which stay true if late fixes add steps.
  const [range, setRange] = useState({ from: from ?? -Infinity, to: to ?? Infinity })
  const max = steps.length - 1
  const start = countLeading(steps, (step) => step.t < range.from)
  const end = countLeading(steps, (step) => step.t <= range.to) - 1
  const { latestStart, earliestEnd } = trimLimits(steps, start, end)
  // Deferred, so that the thumb keeps moving while a long route is redrawn.
  const shownRange = useDeferredValue(range)
  const trimmed = useMemo(() => trimRun(run, shownRange), [run, shownRange])
  const whole = useRunDrawing(run).drawing
  const map = useRunDrawing(trimmed)
  const drawing = useMemo(
    () =>
      trimmed === run
        ? whole
        : { ...map.drawing, faint: [...whole.faint, ...whole.lines, ...whole.gaps] },
    [trimmed, run, whole, map.drawing],
  )

  function control(edge: 'from' | 'to', value: number) {
    const { t: at = 0, distanceM = 0 } = steps[value] ?? {}
    const spokenValue = t('trim.position', {
      time: formatInstant(at, run.timeZone, 'time'),
      distance: formatDistance(units, distanceM),
    })
    const onChange = (index: number) =>
      setRange((current) => ({ ...current, [edge]: steps[index]?.t ?? current[edge] }))
    return { value, max, spokenValue, onChange }
  }

  return (
    <Page footer={footer(trimmed)}>
      <Card flush style={styles.grow}>
        <RouteMap {...map} drawing={drawing} framing={whole} style={styles.map} />
      </Card>
      <Card>
        <Hint>{t('trim.body')}</Hint>
        <TrimControl end="start" upperLimit={latestStart} {...control('from', start)} />
        <TrimControl end="end" lowerLimit={earliestEnd} {...control('to', end)} />
      </Card>
      <FigureGrid figures={{ distance: trimmed.distanceM, time: trimmed.activeSeconds }} />
    </Page>
  )
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: 240 },
})
