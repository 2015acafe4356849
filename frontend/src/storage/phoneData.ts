import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv'
import { deviceRegion } from '../device/locale'
import { storageNames } from './disk/storageNames'
import { openPhoneData } from './openPhoneData'

/** The one that is wired to the real storage. Nothing is read until it is asked for. */
export const phoneData = openPhoneData({
  createMMKV,
  deleteMMKV,
  existsMMKV,
  // Wrapped, so that their native modules load only if they are needed.
  storageNames: () => storageNames(),
  region: () => deviceRegion(),
})
