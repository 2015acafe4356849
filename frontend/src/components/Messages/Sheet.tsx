import { Dialog } from '@rneui/themed'
import { useLayoutEffect, type ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { RADIUS, usePalette } from '../../theme'
import { AppText } from '../Basics/AppText'
import { DoubleTapGuard, guardTaps, isGuardingTaps } from '../Layout/DoubleTapGuard'

interface Props {
  title: string
  onClose(): void
  children: ReactNode
}

/** A dialog that is open while it is mounted. `Alert` does nothing in a browser. */
export function Sheet({ title, onClose, children }: Props) {
  const { card, scrim } = usePalette()
  useLayoutEffect(() => {
    guardTaps()
    return guardTaps
  }, [])
  return (
    <Dialog
      isVisible
      aria-label={title}
      onBackdropPress={() => isGuardingTaps() || onClose()}
      pressableProps={{ accessible: false, tabIndex: -1 }}
      overlayStyle={[styles.dialog, { backgroundColor: card }]}
      backdropStyle={{ backgroundColor: scrim }}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="subtitle" heading={2} centred>
          {title}
        </AppText>
        {children}
      </ScrollView>
      <DoubleTapGuard />
    </Dialog>
  )
}

const styles = StyleSheet.create({
  dialog: { width: '90%', maxWidth: 400, maxHeight: '88%', borderRadius: RADIUS, padding: 0 },
  content: { padding: 20, gap: 12 },
})
