import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../Basics/AppText'

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <AppText variant="subtitle" heading={2}>
        {title}
      </AppText>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: 12, paddingTop: 8 },
})
