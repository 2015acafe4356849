import { useIsFocused } from '@react-navigation/native'
import { formatDuration } from '@relaxed/core/units/units'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../../../components/Basics/ActionButton'
import { AppText } from '../../../../components/Basics/AppText'
import { Page } from '../../../../components/Layout/Page'
import { pauseRun, resumeRun, usePhase } from '../../../../stores/run/liveRun'
import { useReadout } from '../../../../stores/run/readout'
import { HoldToFinish } from './HoldToFinish'
import { LiveFigures } from './LiveFigures'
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
      <LiveTurn activeSeconds={activeSeconds} />
      <LiveRoute readout={readout} />
      <LiveFigures readout={readout} />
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
})
