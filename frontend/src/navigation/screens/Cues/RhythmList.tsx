import { lengthsOf, RHYTHMS, type Lengths } from '@relaxed/core/cues/settings'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Icon } from '../../../components/Icon'
import { updateCueSettings, useCueSettings } from '../../../stores/cues'
import { TOUCH_TARGET, useLargeText, usePalette } from '../../../theme'
import { describeTurns } from './words'

/** Two rounds in proportion, with jogging in orange. */
function Pattern({ jog, walk }: Lengths) {
  const { accent, nearHill } = usePalette()
  return (
    <View style={styles.pattern}>
      {[walk, jog, walk, jog].map((length, i) => (
        <View
          key={i}
          style={[styles.turn, { flex: length, backgroundColor: i % 2 ? accent : nearHill }]}
        />
      ))}
    </View>
  )
}

export function RhythmList() {
  const { t } = useTranslation()
  const { greenSoft } = usePalette()
  const largeText = useLargeText()
  const settings = useCueSettings()
  return (
    <View role="radiogroup" aria-label={t('cues.rhythm.title')}>
      {RHYTHMS.map((rhythm) => {
        const chosen = rhythm === settings.rhythm
        const lengths = lengthsOf({ ...settings, rhythm })
        return (
          <Pressable
            key={rhythm}
            role="radio"
            aria-checked={chosen}
            onPress={() => updateCueSettings({ rhythm })}
            style={({ pressed }) => [
              styles.row,
              (chosen || pressed) && { backgroundColor: greenSoft },
            ]}
          >
            <Icon
              name={chosen ? 'radio-button-on' : 'radio-button-off'}
              tone={chosen ? 'green' : 'muted'}
            />
            <View style={styles.words}>
              <AppText variant="strong">{t(`cues.rhythm.${rhythm}`)}</AppText>
              {lengths && !(chosen && rhythm === 'own') && (
                <AppText variant="small" tone="muted">
                  {describeTurns(lengths)}
                </AppText>
              )}
            </View>
            {lengths && !largeText && <Pattern {...lengths} />}
          </Pressable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: 7,
  },
  words: { flex: 1 },
  pattern: { flexDirection: 'row', gap: 2, width: 52 },
  turn: { height: 7, minWidth: 4, borderRadius: 4 },
})
