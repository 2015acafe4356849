import { useDeferredValue } from 'react'
import { FadeIn, FadeOut } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Toaster } from 'sonner-native'
import { DARK, usePalette } from '../../theme'

/** The tallest header with a back arrow, which is a browser's, and a gap. */
const BELOW_HEADER = 64 + 8

/** Toasts come under the header, where they cannot cover the way back. */
export function Toasts() {
  const theme = usePalette() === DARK ? 'dark' : 'light'
  const offset = useSafeAreaInsets().top + BELOW_HEADER
  // Just after the first screen, which so need not wait for Reanimated to load.
  if (!useDeferredValue(true, false)) return null
  // The library's own motion does not run in a browser.
  const motion = { enter: FadeIn, exit: FadeOut }
  return <Toaster theme={theme} position="top-center" offset={offset} animation={motion} />
}
