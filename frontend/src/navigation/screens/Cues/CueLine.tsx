import { useNavigation } from '@react-navigation/native'
import { hasCues } from '@relaxed/core/cues/settings'
import { StyleSheet } from 'react-native'
import { AppText } from '../../../components/Basics/AppText'
import { Icon } from '../../../components/Basics/Icon'
import { Tappable } from '../../../components/Basics/Tappable'
import { usePreferences } from '../../../stores/preferences'
import { ROW, TOUCH_TARGET } from '../../../theme'
import { describeCues } from './words'

/** The quiet line beside Start, which says what is chosen and leads to changing it. */
export function CueLine() {
  const navigation = useNavigation()
  const settings = usePreferences()
  const tone = hasCues(settings) ? 'green' : 'muted'
  return (
    <Tappable onPress={() => navigation.navigate('Cues')} style={styles.line}>
      <Icon name="chatbubble-ellipses-outline" tone={tone} size={18} />
      <AppText variant="small" tone={tone} style={styles.words}>
        {describeCues(settings)}
      </AppText>
      <Icon name="chevron-forward" tone={tone} size={16} />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  line: { ...ROW, justifyContent: 'center', gap: 8, minHeight: TOUCH_TARGET },
  words: { flexShrink: 1, fontWeight: '600' },
})
