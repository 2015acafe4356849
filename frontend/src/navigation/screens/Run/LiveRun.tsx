import { useIsFocused } from '@react-navigation/native'
import { estimateCalories } from '@relaxed/core/figures'
import { formatDuration } from '@relaxed/core/units'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { AppText } from '../../../components/AppText'
import { Card } from '../../../components/Card'
import { Icon } from '../../../components/Icon'
import { Landscape } from '../../../components/Landscape'
import { Page } from '../../../components/Page'
import { RouteSketch } from '../../../components/Route/RouteSketch'
import { FigureGrid } from '../../../components/Run/FigureGrid'
import { pauseRun, resumeRun, setTimeOnly, usePhase, useTimeOnly } from '../../../stores/liveRun'
import { useProfile } from '../../../stores/profile'
import { useReadout } from '../../../stores/readout'
import { HoldToFinish } from './HoldToFinish'
import { LiveHints, LiveProblem } from './LiveNotices'

const SIGNAL_ICONS = { good: 'navigate', weak: 'navigate-outline', searching: 'search' } as const

function Controls() {
  const { t } = useTranslation()
  const paused = usePhase() === 'paused'
  return (
    <>
      <ActionButton
        icon={paused ? 'play' : 'pause'}
        label={t(paused ? 'live.resume' : 'live.pause')}
        onPress={paused ? resumeRun : pauseRun}
      />
      <HoldToFinish />
    </>
  )
}

function Figures() {
  const { t } = useTranslation()
  const { readout, sketch } = useReadout(useIsFocused())
  const { weightKg } = useProfile()
  const paused = usePhase() === 'paused'
  const timeOnly = useTimeOnly()
  if (!readout) return null
  const { activeSeconds, distanceM, signal, steps } = readout
  return (
    <>
      <View style={styles.top}>
        <View style={styles.signal}>
          <Icon
            name={paused ? 'pause' : SIGNAL_ICONS[signal]}
            tone={signal === 'good' ? 'green' : 'muted'}
            size={16}
          />
          <AppText variant="small" tone="muted" aria-live="polite" style={styles.shrink}>
            {paused ? t('live.paused') : t(`live.signal.${signal}`)}
          </AppText>
        </View>
        <AppText
          variant="clock"
          role="timer"
          allowFontScaling={false}
          tone={paused ? 'muted' : 'text'}
          testID="figure-time"
        >
          {formatDuration(activeSeconds)}
        </AppText>
      </View>
      <LiveProblem readout={readout} />
      {timeOnly ? (
        <Landscape height={200} />
      ) : (
        <FigureGrid
          figures={{
            distance: distanceM,
            currentPace: readout.currentPaceSecPerKm,
            averagePace: readout.averagePaceSecPerKm,
            calories: estimateCalories(distanceM, weightKg),
            steps,
          }}
        >
          <Card accessible role="img" aria-label={t('live.routeSoFar')} style={styles.sketch}>
            {sketch ? (
              <RouteSketch path={sketch} size={88} />
            ) : (
              <AppText variant="small" tone="muted" centred>
                {t('live.routeComing')}
              </AppText>
            )}
          </Card>
        </FigureGrid>
      )}
      <LiveHints minute={Math.floor(activeSeconds / 60)} />
      <ActionButton
        kind="quiet"
        icon={timeOnly ? 'eye-outline' : 'eye-off-outline'}
        label={t(timeOnly ? 'live.showAll' : 'live.timeOnly')}
        onPress={() => setTimeOnly(!timeOnly)}
      />
    </>
  )
}

/** The controls sit apart from the figures, so that the tick never redraws them mid-hold. */
export function LiveRun() {
  return (
    <Page footer={<Controls />}>
      <Figures />
    </Page>
  )
}

const styles = StyleSheet.create({
  top: { alignItems: 'center' },
  signal: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
  sketch: {
    flexGrow: 1,
    minHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 0,
  },
})
