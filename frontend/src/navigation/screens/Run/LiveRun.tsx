import { useIsFocused } from '@react-navigation/native'
import { estimateCalories } from '@relaxed/core/figures'
import type { Readout } from '@relaxed/core/recording/readout'
import { formatDuration } from '@relaxed/core/units'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { AppText } from '../../../components/AppText'
import { Page } from '../../../components/Page'
import { FigureGrid } from '../../../components/Run/FigureGrid'
import { pauseRun, resumeRun, usePhase } from '../../../stores/liveRun'
import { setQuietFigures, useQuietFigures } from '../../../stores/preferences'
import { useProfile } from '../../../stores/profile'
import { useReadout } from '../../../stores/readout'
import { HoldToFinish } from './HoldToFinish'
import { LiveHints, LiveProblem } from './LiveNotices'
import { LiveRoute } from './LiveRoute'
import { LiveSignal } from './LiveSignal'
import { LiveTurn } from './LiveTurn'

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

function Figures({ readout }: { readout: Readout }) {
  const { t } = useTranslation()
  const { weightKg } = useProfile()
  const quiet = useQuietFigures()
  const { distanceM, steps } = readout
  const all = {
    distance: distanceM,
    currentPace: readout.currentPaceSecPerKm,
    averagePace: readout.averagePaceSecPerKm,
    steps,
    calories: estimateCalories(distanceM, weightKg),
  }
  return (
    <View style={styles.figures}>
      <FigureGrid figures={quiet ? { distance: distanceM, steps } : all} />
      <ActionButton
        kind="quiet"
        icon={quiet ? 'eye-outline' : 'eye-off-outline'}
        label={t(quiet ? 'live.showAll' : 'live.showQuiet')}
        onPress={() => setQuietFigures(!quiet)}
      />
    </View>
  )
}

function Readings() {
  const { readout } = useReadout(useIsFocused())
  const paused = usePhase() === 'paused'
  if (!readout) return null
  const { activeSeconds } = readout
  return (
    <>
      <View style={styles.top}>
        <LiveSignal readout={readout} paused={paused} />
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
      {!paused && <LiveTurn activeSeconds={activeSeconds} />}
      <LiveRoute />
      <Figures readout={readout} />
      <LiveHints minute={Math.floor(activeSeconds / 60)} />
    </>
  )
}

/** The controls sit apart from the readings, so that the tick never redraws them mid-hold. */
export function LiveRun() {
  return (
    <Page footer={<Controls />}>
      <Readings />
    </Page>
  )
}

const styles = StyleSheet.create({
  top: { alignItems: 'center', marginTop: -12, marginBottom: -8 },
  figures: { marginBottom: -12 },
})
