import { useEffect } from 'react'
import { toast } from 'sonner-native'
import { i18n } from '../../locales/i18n'
import { storedAccountNews } from '../../storage/device'

/** News that comes while the runner is somewhere in the app. Profile keeps it until it is read. */
export function useAccountToasts() {
  useEffect(
    () =>
      storedAccountNews.subscribe(() => {
        const news = storedAccountNews.read()
        if (news === 'deletedRunKept' || news === 'notDeleted')
          toast(i18n.t(`profile.news.${news}`), { duration: 10_000 })
      }),
    [],
  )
}
