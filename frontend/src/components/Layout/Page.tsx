import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { HeaderHeightContext } from '@react-navigation/elements'
import { use, useLayoutEffect, type ReactNode } from 'react'
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { COLUMN, GAP, RADIUS, usePalette } from '../../theme'
import { guardTaps } from './DoubleTapGuard'

interface Props {
  children: ReactNode
  /** Stays in thumb reach while the rest scrolls. */
  footer?: ReactNode
  /** Sets a footer of several controls apart from what scrolls under it. */
  raisedFooter?: boolean
  /** For a screen with no header above it. */
  bare?: boolean
}

/** A screen's body: it scrolls, and keeps clear of the keyboard and the phone's edges. */
export function Page({ children, footer, raisedFooter, bare }: Props) {
  const { card, shadow } = usePalette()
  const raised = raisedFooter && [styles.raised, { backgroundColor: card, boxShadow: shadow }]
  const insets = useSafeAreaInsets()
  const headerHeight = use(HeaderHeightContext) ?? 0
  const isTab = use(BottomTabBarHeightContext) !== undefined
  const paddingBottom = GAP + (isTab ? 0 : insets.bottom)
  // One page can replace another within a route. A tab is opened from a bar that stays put.
  useLayoutEffect(() => void (isTab || guardTaps()), [isTab])
  return (
    // Edge-to-edge Android no longer shrinks the window for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      keyboardVerticalOffset={bare ? 0 : headerHeight}
      style={[styles.fill, bare && { paddingTop: insets.top }]}
    >
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, raised, { paddingBottom }]}>{footer}</View>}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...COLUMN, flexGrow: 1, padding: GAP, gap: GAP },
  footer: { ...COLUMN, paddingHorizontal: GAP, paddingTop: 8, gap: 8 },
  raised: { paddingTop: 12, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
})
