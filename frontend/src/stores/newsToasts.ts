import { useEffect } from 'react'
import { toast } from 'sonner-native'
import { i18n } from '../locales/i18n'
import { services } from '../services/phoneServices'

const SHOWN_MS = 10_000

/** Profile keeps this news too, until it is read. */
function toastAccountNews() {
  const news = services.device.accountNews.read()
  if (news === 'deletedRunKept' || news === 'notDeleted')
    toast(i18n.t(`profile.news.${news}`), { duration: SHOWN_MS })
}

/** Tells of what a sync or the account brings while the runner is somewhere in the app. */
export function useNewsToasts() {
  useEffect(() => services.device.accountNews.subscribe(toastAccountNews), [])
  useEffect(
    // With an id, a notice that comes for many runs at once shows once.
    () =>
      services.events.notices.subscribe((id) =>
        toast(i18n.t(`sync.notice.${id}`), { id, duration: SHOWN_MS }),
      ),
    [],
  )
}
