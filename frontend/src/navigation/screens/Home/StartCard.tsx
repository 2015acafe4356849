import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/Basics/AppText'
import { Icon } from '../../../components/Basics/Icon'
import { useTextScale } from '../../../device/screen/textScale'
import { usePhase } from '../../../stores/run/liveRun'
import { CENTRED, RADIUS, ROW, usePalette } from '../../../theme'
import { useStart } from './useStart'

const PADDING = 12
const TOP = 22
const LABEL_HEIGHT = 36

interface Props {
  /** False on a short screen or with large text, where the card must leave space. */
  roomy: boolean
  isFirst: boolean
}

export function StartCard({ roomy, isFirst }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { green, accent, shadow } = usePalette()
  const phase = usePhase()
  const start = useStart()
  const label = t(phase ? 'home.backToRun' : 'home.start')
  // The hint lies over the button, not in it, where the button's name would hide it from a screen reader.
  const hintTop = TOP + LABEL_HEIGHT * useTextScale()
  return (
    <View style={roomy && styles.roomy}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={phase ? () => navigation.navigate('CurrentRun') : start}
        style={({ pressed }) => [
          styles.card,
          roomy && StyleSheet.absoluteFill,
          { backgroundColor: green, boxShadow: shadow, opacity: pressed ? 0.85 : 1 },
        ]}
      >
        <View
          style={[styles.label, roomy && { alignSelf: 'flex-start', height: hintTop - PADDING }]}
        >
          <AppText variant={roomy && !phase ? 'figure' : 'subtitle'} tone="onGreen">
            {label}
          </AppText>
        </View>
        <View style={[styles.disc, { backgroundColor: accent, width: roomy ? 72 : 52 }]}>
          <Icon name={phase ? 'arrow-forward' : 'walk'} tone="onAccent" size={roomy ? 40 : 30} />
        </View>
      </Pressable>
      {roomy && (
        <View style={[styles.hint, { paddingTop: hintTop }]}>
          <AppText tone="onGreen">
            {t(`home.${phase ?? (isFirst ? 'empty' : 'startHint')}`)}
          </AppText>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { ...ROW, gap: 12, paddingHorizontal: 20, paddingVertical: PADDING, borderRadius: RADIUS },
  roomy: { minHeight: 108 },
  label: { flex: 1, justifyContent: 'flex-end' },
  hint: { paddingLeft: 20, paddingRight: 100, paddingBottom: 20, pointerEvents: 'none' },
  disc: { ...CENTRED, aspectRatio: 1, borderRadius: 36 },
})
