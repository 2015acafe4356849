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
