import { roundStepAbove } from '@relaxed/core/route/drawing'
import { paceRange, paceSeries, type PaceAt } from '@relaxed/core/route/paceSeries'
import type { Recording } from '@relaxed/core/schemas/run'
import { formatPace, METRES_PER_UNIT } from '@relaxed/core/units/units'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { G, Path, Text } from 'react-native-svg'
import { formatMinutes } from '../../locales/format'
import { useProfile } from '../../stores/profile'
import { FONT_FAMILY, ROUND_LINE, usePalette } from '../../theme'
import { AppText } from '../Basics/AppText'
import { Card } from '../Layout/Card'
import { useSize } from '../Layout/useSize'

const HEIGHT = 190
const EDGE = { left: 42, right: 10, top: 28, bottom: 38 }
/** A steady run should look steady, not have its small wobbles stretched to fill the graph. */
const LEAST_RANGE_MINUTES = 4
/** Room either side of a pause. */
const BREAK = 2

const ticks = (from: number, to: number, step: number) =>
  Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, i) => from + i * step)

export function PaceGraph({ run }: { run: Recording }) {
  const { t } = useTranslation()
  const { green, divider, muted } = usePalette()
  const { units } = useProfile()
  const [size, onLayout] = useSize()
  const lines = useMemo(() => paceSeries(run), [run])
  const paces = paceRange(lines)
  if (!paces) return null

  const minutesOf = (secPerKm: number) => (secPerKm * METRES_PER_UNIT[units]) / 60_000
  const { least, most } = paces
  const range = minutesOf(most - least)
  const spare = Math.max(0, LEAST_RANGE_MINUTES - range) / 2
  const step = roundStepAbove(Math.max(range, LEAST_RANGE_MINUTES) / 4)
  const top = Math.max(0, Math.floor((minutesOf(least) - spare) / step) * step)
  const bottom = Math.ceil((minutesOf(most) + spare) / step) * step
  const right = (size?.width ?? 0) - EDGE.right
  const floor = HEIGHT - EDGE.bottom
  const x = (seconds: number) =>
    EDGE.left + (right - EDGE.left) * Math.min(1, seconds / run.activeSeconds)
  const y = (minutes: number) =>
    EDGE.top + (floor - EDGE.top) * Math.min(1, (minutes - top) / (bottom - top))

  function pathsOf(line: PaceAt[]) {
    const [from, to] = [
      x(line[0]?.activeSeconds ?? 0) + BREAK,
      x(line.at(-1)?.activeSeconds ?? 0) - BREAK,
    ]
    const within = (seconds: number) => Math.max(from, Math.min(to, x(seconds)))
    const stroke = `M${line.map(({ activeSeconds, secPerKm }) => `${within(activeSeconds)} ${y(minutesOf(secPerKm))}`).join('L')}`
    return { stroke, area: `${stroke}V${floor}H${from}Z` }
  }
  const label = t('run.graph.describe', {
    time: formatMinutes(run.activeSeconds),
    from: formatPace(least, units),
    to: formatPace(most, units),
    unit: units,
  })

  return (
    <Card>
      <AppText variant="strong" heading={2}>
        {t('run.graph.title')}
      </AppText>
      <View accessible role="img" aria-label={label} onLayout={onLayout} style={styles.graph}>
        {size && (
          <Svg width={size.width} height={HEIGHT}>
            <G fontFamily={FONT_FAMILY} fontSize={12} fill={muted}>
              <Text y={12}>{t('run.graph.pace', { unit: units })}</Text>
              {ticks(top, bottom, step).map((minutes) => (
                <G key={minutes}>
                  <Path d={`M${EDGE.left} ${y(minutes)}H${right}`} stroke={divider} />
                  <Text x={EDGE.left - 8} y={y(minutes) + 4} textAnchor="end">
                    {`${minutes}:00`}
                  </Text>
                </G>
              ))}
              {ticks(
                0,
                run.activeSeconds / 60,
                roundStepAbove(Math.max(1, run.activeSeconds / 360)),
              ).map((minutes) => (
                <Text key={minutes} x={x(minutes * 60)} y={floor + 17} textAnchor="middle">
                  {minutes}
                </Text>
              ))}
              <Text x={(EDGE.left + right) / 2} y={HEIGHT - 3} textAnchor="middle">
                {t('run.graph.time')}
              </Text>
            </G>
            {lines.map(pathsOf).map(({ stroke, area }, i) => (
              <G key={i}>
                <Path d={area} fill={green} opacity={0.12} />
                <Path d={stroke} {...ROUND_LINE} stroke={green} strokeWidth={2.5} />
              </G>
            ))}
          </Svg>
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  graph: { height: HEIGHT },
})
