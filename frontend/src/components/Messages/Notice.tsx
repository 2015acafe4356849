import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADIUS, usePalette } from '../../theme'
import { AppText } from '../Basics/AppText'
import { Icon, type IconName } from '../Basics/Icon'

interface Props {
  text: string
  icon?: IconName
  /** Something needs the reader's attention. It is warm in colour, never alarming. */
  attention?: boolean
  children?: ReactNode
}

export function Notice({ text, icon = 'information-circle-outline', attention, children }: Props) {
  const { accentSoft, greenSoft } = usePalette()
  return (
    <View
      role={attention ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: attention ? accentSoft : greenSoft }]}
    >
      <View style={styles.line}>
        <Icon name={icon} tone={attention ? 'text' : 'green'} size={20} />
        <AppText variant="small" style={styles.text}>
          {text}
        </AppText>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS, padding: 12, gap: 8 },
  line: { flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
})
