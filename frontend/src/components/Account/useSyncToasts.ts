import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { toast } from 'sonner-native'
import { syncNotices } from '../../services/sync/notices'

const SHOWN_MS = 10_000

export function useSyncToasts() {
  const { t } = useTranslation()
  useEffect(
    // With an id, a notice that comes for many runs at once shows once.
    () => syncNotices.subscribe((id) => toast(t(`sync.notice.${id}`), { id, duration: SHOWN_MS })),
    [t],
  )
}
