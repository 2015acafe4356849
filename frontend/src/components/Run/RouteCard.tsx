import type { Recording } from '@relaxed/core/schemas/run'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { formatInstant } from '../../locales/format'
import { GAP } from '../../theme'
import { AppText } from '../AppText'
import { Card } from '../Card'
import { Icon } from '../Icon'
import { RouteMap } from '../Route/RouteMap'
import { useRunDrawing } from '../Route/useRunDrawing'

interface Props {
  run: Recording
  caption: string
  animated?: boolean
  onPress(): void
}

/** The route as a picture with a caption band. */
export function RouteCard({ run, caption, animated, onPress }: Props) {
  const { t } = useTranslation()
  const map = useRunDrawing(run)
  return (
    <Card flush>
      <Pressable
        role="button"
        accessibilityHint={t('run.map.open')}
        onPress={onPress}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <RouteMap key={run.endedAt} {...map} tiles animated={animated} style={styles.map} />
        <View style={styles.band}>
          <View style={styles.words}>
            <AppText variant="subtitle">{caption}</AppText>
            <AppText variant="small" tone="muted">
              {formatInstant(Date.parse(run.startedAt), run.timeZone, 'datedMoment')}
            </AppText>
          </View>
          <Icon name="expand-outline" tone="muted" />
        </View>
      </Pressable>
    </Card>
  )
}

const styles = StyleSheet.create({
  map: { height: 300 },
  band: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: GAP },
  words: { flex: 1, gap: 2 },
  pressed: { opacity: 0.8 },
})
