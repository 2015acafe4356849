import { toast } from 'sonner-native'
import { i18n } from '../locales/i18n'

/** For a choice that is stored as it is tapped. On a full phone it says so, instead of crashing. */
export function toastIfNotStored<Args extends unknown[]>(write: (...args: Args) => void) {
  return (...args: Args) => {
    try {
      write(...args)
    } catch {
      toast(i18n.t('common.failed'), { id: 'notStored' })
    }
  }
}
