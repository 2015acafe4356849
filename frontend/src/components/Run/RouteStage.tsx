import { useNavigation } from '@react-navigation/native'
import type { Recording } from '@relaxed/core/schemas/run'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { GAP, usePalette } from '../../theme'
import { Icon } from '../Icon'
import { RouteMap } from '../Route/RouteMap'
import { useMapHeader } from '../Route/useMapHeader'
import { useRunDrawing } from '../Route/useRunDrawing'

/** Undoes the padding of a `Page`. */
export const STAGE = {
  marginTop: -GAP,
  marginHorizontal: -GAP,
  borderBottomLeftRadius: 22,
  borderBottomRightRadius: 22,
  overflow: 'hidden',
} as const

interface Props {
  run: Recording
  /** It grows beyond this if the page has room to spare. */
  minHeight: number
  animated?: boolean
}

/** The route from edge to edge at the top of a `Page`, running on into the header. */
export function RouteStage({ run, minHeight, animated }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { card } = usePalette()
  const map = useRunDrawing(run)
  useMapHeader()
  return (
    <Pressable
      role="button"
      accessibilityHint={t('run.map.open')}
      onPress={() => navigation.navigate('FullMap', { id: run.id })}
      style={({ pressed }) => [STAGE, { minHeight, flexGrow: 1 }, pressed && styles.pressed]}
    >
      <RouteMap {...map} tiles animated={animated} style={StyleSheet.absoluteFill} />
      <View style={[styles.expand, { backgroundColor: card }]}>
        <Icon name="expand-outline" tone="muted" size={18} />
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  expand: { position: 'absolute', top: 8, right: 8, padding: 6, borderRadius: 16 },
  pressed: { opacity: 0.8 },
})
