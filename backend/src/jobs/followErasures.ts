import type { Api } from '../api'
import { logFirstFailure } from '../errors'

const EVERY_MS = 1000

/** Keeps this process's log up with what the others erase. Gives the function that stops it. */
export function followErasures(api: Api) {
  const logged = logFirstFailure(api.log)
  let following: Promise<void> | undefined
  const follow = () => logged(api.erasures.catchUp())
  const timer = setInterval(
    () => (following ??= follow().finally(() => (following = undefined))),
    EVERY_MS,
  )
  return () => {
    clearInterval(timer)
    return follow()
  }
}
