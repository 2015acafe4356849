const ELSEWHERE = '#open-elsewhere'

export const isOpenElsewhere = () => window.location.hash === ELSEWHERE

/** Two tabs would write over each other's runs, so the newest takes over and the others step back. */
export function claimPage() {
  const channel = new BroadcastChannel('open-tab')
  channel.postMessage('opened')
  channel.onmessage = () => {
    window.history.replaceState(null, '', `/${ELSEWHERE}`)
    window.location.reload()
  }
}

export const takePageBack = () => window.location.replace('/')

export function declareLanguage(language: string) {
  document.documentElement.lang = language
}

const CLICK_AFTER_RELEASE_MS = 50

/** Lifting a finger that is down now would click whatever has come to be under it. */
export function ignoreRelease() {
  const listening = new AbortController()
  const options = { capture: true, signal: listening.signal }
  window.addEventListener('click', (click) => click.stopPropagation(), options)
  window.addEventListener('pointerdown', () => listening.abort(), options)
  for (const end of ['pointerup', 'pointercancel'])
    window.addEventListener(
      end,
      () => setTimeout(() => listening.abort(), CLICK_AFTER_RELEASE_MS),
      options,
    )
}
