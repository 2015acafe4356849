import { StyleSheet, View, type ViewProps } from 'react-native'
import { GAP, RADIUS, usePalette } from '../../theme'

/** `flush` is for pictures and rows, which run to the card's edge. */
export function Card({ flush, style, ...rest }: ViewProps & { flush?: boolean }) {
  const { card, shadow } = usePalette()
  return (
    <View
      {...rest}
      style={[
        styles.card,
        flush ? styles.flush : styles.padded,
        { backgroundColor: card, boxShadow: shadow },
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS },
  padded: { padding: GAP, gap: 12 },
  flush: { overflow: 'hidden' },
})
