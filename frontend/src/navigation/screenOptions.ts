import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import type { ParseKeys } from 'i18next'
import { i18n } from '../locales/i18n'

export const titled =
  (key: ParseKeys, more: NativeStackNavigationOptions = {}) =>
  () => ({ title: i18n.t(key), ...more })

export const headless = titled('common.appName', { headerShown: false })
