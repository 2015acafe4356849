import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { usePalette } from '../../theme'
import { Icon } from '../Basics/Icon'
import { Tappable } from '../Basics/Tappable'

interface Props {
  children: ReactNode
  style: StyleProp<ViewStyle>
  onPress(): void
}

/** Holds a map that a tap opens full screen. */
export function MapButton({ children, style, onPress }: Props) {
  const { t } = useTranslation()
  const { card } = usePalette()
  return (
    <Tappable accessibilityHint={t('run.map.open')} onPress={onPress} style={style}>
      {children}
      <View style={[styles.expand, { backgroundColor: card }]}>
        <Icon name="expand-outline" tone="muted" size={18} />
      </View>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  expand: { position: 'absolute', top: 8, right: 8, padding: 6, borderRadius: 16 },
})
