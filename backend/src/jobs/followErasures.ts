import type { Api } from '../api'
import { loggable } from '../errors'

const EVERY_MS = 1000

/** Keeps this process's log up with what the others erase. Gives the function that stops it. */
export function followErasures(api: Api) {
  let isFailing = false
  let following: Promise<void> | undefined
  const follow = () =>
    api.erasures.catchUp().then(
      () => void (isFailing = false),
      (error: unknown) => {
        if (!isFailing) api.log(loggable(error))
        isFailing = true
      },
    )
  const timer = setInterval(
    () => (following ??= follow().finally(() => (following = undefined))),
    EVERY_MS,
  )
  return () => {
    clearInterval(timer)
    return follow()
  }
}
