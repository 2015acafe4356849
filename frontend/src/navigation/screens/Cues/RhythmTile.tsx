import type { CueSettings } from '@relaxed/core/cues/settings'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '../../../components/Basics/AppText'
import { Tappable } from '../../../components/Basics/Tappable'
import { TOUCH_TARGET, useLargeText, usePalette } from '../../../theme'
import { describeRhythm } from './words'

interface Props {
  settings: CueSettings
  chosen: boolean
  onPress(): void
}

/** All alike, and with no picture of how much is jogged, so that none reads as a level. */
export function RhythmTile({ settings, chosen, onPress }: Props) {
  const { t } = useTranslation()
  const { card, green, outline } = usePalette()
  const flexBasis = useLargeText() ? '100%' : '40%'
  const look = { backgroundColor: chosen ? green : card, borderColor: chosen ? green : outline }
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.tile, look, { flexBasis }]}
    >
      <AppText variant="strong" tone={chosen ? 'onGreen' : 'text'}>
        {t(`cues.rhythm.${settings.rhythm}`)}
      </AppText>
      <AppText variant="small" tone={chosen ? 'onGreen' : 'muted'}>
        {describeRhythm(settings)}
      </AppText>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: 10,
  },
})
