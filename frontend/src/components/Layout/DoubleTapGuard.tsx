import { StyleSheet, View } from 'react-native'
import { create } from 'zustand'

/** Longer than the gap in a double tap, and shorter than it takes to read a new screen. */
const GUARD_MS = 450

const useGuarding = create(() => false)
let timer: ReturnType<typeof setTimeout> | undefined

export const isGuardingTaps = useGuarding.getState

/** Call when what is under the finger changes, so that a tap meant for the old is not taken by the new. */
export function guardTaps() {
  useGuarding.setState(true)
  clearTimeout(timer)
  timer = setTimeout(() => useGuarding.setState(false), GUARD_MS)
}

/** Covers its parent while taps are guarded. The app has one, and so does each dialog. */
export function DoubleTapGuard() {
  if (!useGuarding()) return null
  return (
    <View
      aria-hidden
      testID="double-tap-guard"
      onStartShouldSetResponder={() => true}
      style={styles.cover}
    />
  )
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, userSelect: 'none' },
})
