import { ListItem } from '@rneui/themed'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { usePalette } from '../../theme'
import { AppText } from './AppText'
import { Hint } from './Hint'
import { Icon } from './Icon'
import { Tappable } from './Tappable'

interface Props {
  title: string
  /** Lines under the title. Empty ones are skipped. */
  details?: (string | false | null)[]
  leading?: ReactNode
  trailing?: ReactNode
  /** Under the lines, as wide as they can be. */
  children?: ReactNode
  onPress?(): void
}

export function Row({ title, details = [], leading, trailing, children, onPress }: Props) {
  const { card, divider } = usePalette()
  return (
    <ListItem
      bottomDivider
      pad={0}
      onPress={onPress}
      Component={onPress && (Tappable as never)}
      containerStyle={[styles.row, { backgroundColor: card, borderColor: divider }]}
    >
      {leading}
      <ListItem.Content>
        <AppText variant="strong" style={styles.text}>
          {title}
        </AppText>
        {details.filter(Boolean).map((detail, line) => (
          <Hint key={line} style={styles.text}>
            {detail}
          </Hint>
        ))}
        {children}
      </ListItem.Content>
      {trailing ?? (onPress && <Icon name="chevron-forward" tone="muted" size={18} />)}
    </ListItem>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: 10, gap: 7 },
  text: { maxWidth: '100%' },
})
