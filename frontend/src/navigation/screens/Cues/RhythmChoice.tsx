import { patternOf, RHYTHMS, type Rhythm } from '@relaxed/core/cues/settings'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Hint } from '../../../components/Basics/Hint'
import { updatePreferences, usePreferences } from '../../../stores/preferences'
import { OwnLengths } from './OwnLengths'
import { RhythmTile } from './RhythmTile'
import { formatLength } from './words'

/** Going by feel has no cues but those of its length, so it needs one. */
const BY_FEEL_LENGTH = 30 * 60

export function RhythmChoice() {
  const { t } = useTranslation()
  const settings = usePreferences()
  const [editsOwn, setEditsOwn] = useState(false)
  const warmUp = patternOf(settings)?.warmUp

  function choose(rhythm: Rhythm) {
    const needsLength = rhythm === 'byFeel' && settings.outingLength === null
    updatePreferences({ rhythm, ...(needsLength && { outingLength: BY_FEEL_LENGTH }) })
    setEditsOwn(rhythm === 'own')
  }

  return (
    <View style={styles.choice}>
      <View role="radiogroup" aria-label={t('cues.rhythm.title')} style={styles.tiles}>
        {RHYTHMS.map((rhythm) => (
          <RhythmTile
            key={rhythm}
            settings={{ ...settings, rhythm }}
            chosen={rhythm === settings.rhythm}
            onPress={() => choose(rhythm)}
          />
        ))}
      </View>
      <Hint>
        {warmUp ? t('cues.about.warmUp', { length: formatLength(warmUp) }) : t('cues.intro')}
      </Hint>
      {editsOwn && <OwnLengths onClose={() => setEditsOwn(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  choice: { gap: 8 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
})
