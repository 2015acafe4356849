import { Platform, Share } from 'react-native'
import { toast } from 'sonner-native'
import { copyText } from '../../../device/clipboard'
import { i18n } from '../../../locales/i18n'

// Desktop browsers often have no share sheet.
export const CAN_SHARE = Platform.OS !== 'web' || 'share' in navigator

/** Opens the share sheet, or copies the text where there is none. */
export async function shareText(message: string) {
  // A browser rejects when its sheet is dismissed, so a failure there is not shown.
  if (CAN_SHARE) await Share.share({ message }).catch(() => {})
  else toast(i18n.t((await copyText(message)) ? 'groups.copied' : 'groups.notCopied'))
}
