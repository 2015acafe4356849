import { currentPhone } from '../testing/phone'

const phone = currentPhone()

/**
 * `phone.voice` is how the engine behaves: it ends each line at once unless it is 'talking' (until
 * stopped), 'failing' (reports an error) or 'dead' (reports nothing, as after a shutdown).
 */
let underWay

export function speak(text, options) {
  if (phone.voice === 'dead') return
  if (phone.voice === 'failing') return void Promise.resolve(new Error()).then(options.onError)
  const { backgroundAudio, musicLowered } = phone
  // Locked, iOS is silent without a session that may play in the background.
  if (phone.os !== 'ios' || phone.appState === 'active' || backgroundAudio)
    phone.spoken.push({ text, language: options.language, at: Date.now(), musicLowered })
  if (phone.voice === 'talking') underWay = options
  else void Promise.resolve().then(options.onDone)
}

export async function stop() {
  underWay?.onStopped()
  underWay = undefined
}
