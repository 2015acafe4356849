import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import type { ParseKeys } from 'i18next'
import { i18n } from '../locales/i18n'

export const titled =
  (key: ParseKeys, more: NativeStackNavigationOptions = {}) =>
  () => ({ title: i18n.t(key), ...more })

/** For a map or a slider, with which a swipe to go back would fight. */
export const draggable = (key: ParseKeys) => titled(key, { gestureEnabled: false })

export const headless = titled('common.appName', { headerShown: false })

/** A screen whose code is loaded when it is first shown, which is when its getter is read. */
export const screenAt = <const Path extends string, Screen, Options>(
  linking: Path,
  load: () => Screen,
  options: Options,
) => ({
  linking,
  options,
  get screen() {
    return load()
  },
})
