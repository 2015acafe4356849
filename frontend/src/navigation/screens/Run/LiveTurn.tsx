import { hasCues } from '@relaxed/core/cues/settings'
import { isTimeToTurnHome, turnAt } from '@relaxed/core/cues/turns'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { IconButton } from '../../../components/IconButton'
import { TurnFigure } from '../../../components/Illustrations/TurnFigure'
import { setCuesMuted } from '../../../recording/cuePlayer'
import { useCueSettings, useCuesMuted } from '../../../stores/cues'
import { useLiveRun } from '../../../stores/liveRun'
import { RADIUS, useLargeText, useNarrow, usePalette } from '../../../theme'
import { formatLength } from '../Cues/words'

/** The present turn in a word. Nothing says how long is left of it. */
export function LiveTurn({ activeSeconds }: { activeSeconds: number }) {
  const { t } = useTranslation()
  const { accentSoft, greenSoft } = usePalette()
  const largeText = useLargeText()
  const narrow = useNarrow()
  const settings = useCueSettings()
  const { status, isSample } = useLiveRun()
  const muted = useCuesMuted()
  if (!status || !hasCues(settings)) return null

  const turn = turnAt(settings, activeSeconds)?.kind ?? 'byFeel'
  const usualHint = t(`cues.turnHint.${turn}`, {
    length: formatLength(settings.turnHomeAfter ?? 0),
  })
  const hint = isTimeToTurnHome(settings, activeSeconds) ? t('cues.turnHint.turnHome') : usualHint
  return (
    <View style={[styles.turn, { backgroundColor: turn === 'jog' ? accentSoft : greenSoft }]}>
      {!narrow && <TurnFigure pose={turn === 'jog' ? 'jog' : 'walk'} />}
      <View style={styles.words}>
        <AppText variant={largeText ? 'subtitle' : 'figure'} testID="turn">
          {t(`cues.turn.${turn}`)}
        </AppText>
        <AppText variant="small" tone="muted">
          {muted ? t('cues.muted') : hint}
        </AppText>
      </View>
      {!isSample && (
        <IconButton
          raised
          icon={muted ? 'volume-mute' : 'volume-high-outline'}
          label={t(muted ? 'cues.unmute' : 'cues.mute')}
          onPress={() => setCuesMuted(status.id, !muted)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  turn: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  words: { flex: 1 },
})
