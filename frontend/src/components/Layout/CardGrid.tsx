import { Children, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLargeText } from '../../theme'

/** Two columns, or one when the text is large. */
export function CardGrid({ children }: { children: ReactNode }) {
  const flexBasis = useLargeText() ? '100%' : '40%'
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  cell: { flexGrow: 1 },
})
