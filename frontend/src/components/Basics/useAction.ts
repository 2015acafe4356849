import { useRef, useState } from 'react'
import { i18n } from '../../locales/i18n'
import { ApiError } from '../../stores/errors'

/** What went wrong, in the runner's words. */
export function explain(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('common.failed')
  switch (error.code) {
    case 'code_not_recognised':
      return i18n.t('signIn.code.notRecognised')
    case 'too_many_requests':
      return error.retryAfterSeconds
        ? i18n.t('common.waitMinutes', { count: Math.ceil(error.retryAfterSeconds / 60) })
        : i18n.t('common.tooManyRequests')
    case 'not_found':
      return i18n.t('common.notFound.body')
    case 'invite_not_recognised':
    case 'group_full':
    case 'too_many_groups':
    case 'too_many_challenges':
      return i18n.t(`groups.error.${error.code}`)
    case 'unreachable':
      return i18n.t('common.unreachable')
    default:
      return i18n.t(error.status >= 500 ? 'common.serverTrouble' : 'common.refused')
  }
}

/** Work that a tap sets off: it runs once at a time, and a failure becomes words to show. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => unknown,
  explainFirst?: (error: unknown) => string | false,
) {
  const [state, setState] = useState<{ busy: boolean; error?: string }>({ busy: false })
  const running = useRef(false)

  async function run(...args: Args) {
    if (running.current) return
    running.current = true
    setState({ busy: true })
    try {
      await work(...args)
      setState({ busy: false })
    } catch (error) {
      setState({ busy: false, error: explainFirst?.(error) || explain(error) })
    } finally {
      running.current = false
    }
  }
  const clearError = () => setState(({ busy }) => ({ busy }))
  return { ...state, run, clearError }
}
