import { Assets as navigationAssets } from '@react-navigation/elements'
import { createTheme, ThemeProvider } from '@rneui/themed'
import { Asset } from 'expo-asset'
import { loadAsync as loadFonts } from 'expo-font'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect, useLayoutEffect, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { CrashBoundary } from './components/Layout/CrashBoundary'
import { DoubleTapGuard } from './components/Layout/DoubleTapGuard'
import { ICON_FONT } from './components/Basics/Icon'
import { isOpenElsewhere } from './device/screen/page'
// Screens find their words through react-i18next, which this sets up.
import './locales/i18n'
import { NeedsNewerApp, OpenElsewhere } from './navigation/CannotStart'
import { Router } from './navigation/Router'
import { LeftGuestRuns } from './navigation/screens/Welcome/LeftGuestRuns'
import { phoneData } from './storage/phoneData'
import { connectApp } from './stores/connectApp'
import { useNewsToasts } from './stores/newsToasts'
import { DARK, usePalette } from './theme'

void preventAutoHideAsync()

function Connected() {
  // Before the navigator's own effects, which would rewrite an invite link's address.
  useLayoutEffect(connectApp, [])
  useNewsToasts()
  return (
    <>
      <Router />
      <LeftGuestRuns />
    </>
  )
}

function Screens() {
  if (isOpenElsewhere()) return <OpenElsewhere />
  return phoneData.needsNewerApp() ? <NeedsNewerApp /> : <Connected />
}

export function App() {
  const palette = usePalette()
  const mode = palette === DARK ? 'dark' : 'light'
  const theme = useMemo(
    () => createTheme({ mode, [`${mode}Colors`]: { primary: palette.green } }),
    [mode, palette],
  )
  useEffect(() => void setBackgroundColorAsync(palette.ground), [palette])
  useEffect(
    () => void Promise.allSettled([Asset.loadAsync(navigationAssets), loadFonts(ICON_FONT)]),
    [],
  )
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider theme={theme}>
          <StatusBar style="auto" />
          <View role="main" style={[styles.fill, { backgroundColor: palette.ground }]}>
            <CrashBoundary>
              <Screens />
            </CrashBoundary>
            <DoubleTapGuard />
          </View>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
