import { AppState } from 'react-native'

export const isInFront = () => AppState.currentState === 'active'

export function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

export const onForeground = (listener: () => void) =>
  onAppStateChange(() => isInFront() && listener())

export function whenInFront() {
  return new Promise<void>((resolve) => {
    if (isInFront()) return resolve()
    const stop = onForeground(() => {
      stop()
      resolve()
    })
  })
}
