import { FadeIn, FadeOut } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Toaster } from 'sonner-native'

// The library's own motion does not run in a browser.
const MOTION = { enter: FadeIn, exit: FadeOut }

/** The tallest header with a back arrow, which is a browser's, and a gap. */
const BELOW_HEADER = 64 + 8

/** Toasts come under the header, where they cannot cover the way back. */
export function Toasts({ mode }: { mode: 'light' | 'dark' }) {
  const offset = useSafeAreaInsets().top + BELOW_HEADER
  return <Toaster theme={mode} position="top-center" offset={offset} animation={MOTION} />
}
