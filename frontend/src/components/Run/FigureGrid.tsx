import { StyleSheet } from 'react-native'
import { useLargeText } from '../../theme'
import { Card } from '../Layout/Card'
import { FigureText, type Figure } from './FigureText'

/** Figures on one card, in the order given: three across, or one under another in large text. */
export function FigureGrid({ figures }: { figures: Partial<Record<Figure, number | null>> }) {
  const cell = { minWidth: useLargeText() ? '100%' : '33%', paddingRight: 12 } as const
  return (
    <Card style={styles.card}>
      {(Object.entries(figures) as [Figure, number | null][]).map(([name, value]) => (
        <FigureText key={name} name={name} value={value} style={cell} />
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    rowGap: 10,
    paddingVertical: 12,
    paddingRight: 4,
  },
})
