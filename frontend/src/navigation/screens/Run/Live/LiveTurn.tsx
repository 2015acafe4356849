import { useNavigation } from '@react-navigation/native'
import { isWayHome, turnAt } from '@relaxed/core/cues/turns'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../../components/Basics/AppText'
import { Hint } from '../../../../components/Basics/Hint'
import { IconButton } from '../../../../components/Basics/IconButton'
import { TurnFigure } from '../../../../components/Illustrations/TurnFigure'
import { setCuesMuted, useCuesMuted } from '../../../../stores/run/cues'
import { useIsSample, useLiveRun } from '../../../../stores/run/liveRun'
import { usePreferences } from '../../../../stores/preferences'
import { RADIUS, ROW, useLargeText, useNarrow, usePalette } from '../../../../theme'
import { CueLine } from '../../Cues/CueLine'

function CueButtons({ runId, muted }: { runId: string; muted: boolean }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View style={styles.buttons}>
      <IconButton
        icon="options-outline"
        label={t('cues.settings')}
        onPress={() => navigation.navigate('Cues')}
      />
      <IconButton
        raised
        icon={muted ? 'volume-mute' : 'volume-high-outline'}
        label={t(muted ? 'cues.unmute' : 'cues.mute')}
        onPress={() => setCuesMuted(runId, !muted)}
      />
    </View>
  )
}

/** The present turn in a word, with the way to change or mute it. Nothing says how long is left. */
export function LiveTurn({ activeSeconds }: { activeSeconds: number }) {
  const { t } = useTranslation()
  const { accentSoft, greenSoft } = usePalette()
  const [largeText, narrow] = [useLargeText(), useNarrow()]
  const settings = usePreferences()
  const [{ status }, isSample] = [useLiveRun(), useIsSample()]
  const muted = useCuesMuted()
  const turn = turnAt(settings, activeSeconds)?.kind
  if (!status) return null
  if (!turn) return isSample ? null : <CueLine />

  const paused = status.phase === 'paused'
  const goingHint = isWayHome(settings, activeSeconds) ? 'turnHome' : turn
  const isJog = turn === 'jog' && !paused
  return (
    <View style={[styles.turn, { backgroundColor: isJog ? accentSoft : greenSoft }]}>
      {!narrow && <TurnFigure pose={isJog ? 'jog' : 'walk'} />}
      <View style={[styles.words, largeText && styles.wholeRow]}>
        <AppText
          variant={largeText ? 'subtitle' : 'title'}
          tone={paused ? 'muted' : 'text'}
          testID="turn"
        >
          {t(`cues.turn.${turn}`)}
        </AppText>
        <Hint>{t(`cues.turnHint.${paused ? 'paused' : goingHint}`)}</Hint>
        {muted && <Hint>{t('cues.muted')}</Hint>}
      </View>
      {!isSample && <CueButtons runId={status.id} muted={muted} />}
    </View>
  )
}

const styles = StyleSheet.create({
  turn: {
    ...ROW,
    flexWrap: 'wrap',
    columnGap: 10,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  words: { flex: 1 },
  wholeRow: { flexBasis: '100%' },
  buttons: { flexDirection: 'row', marginLeft: 'auto' },
})
