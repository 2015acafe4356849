import { mmkvOn } from '../testing/mmkv'
import { currentPhone } from '../testing/phone'

export const { createMMKV, existsMMKV, deleteMMKV } = mmkvOn(currentPhone())
