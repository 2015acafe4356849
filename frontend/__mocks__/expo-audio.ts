import { currentPhone } from '../testing/phone'

const phone = currentPhone()
let mode = {}
let isActive = true

const ducks = () => mode.interruptionMode === 'duckOthers'

export async function setAudioModeAsync(chosen) {
  mode = chosen
}

/** On iOS the session itself lowers other audio. It is refused during a call. */
export async function setIsAudioActiveAsync(active) {
  if (phone.os === 'ios' && active && phone.inCall) throw new Error('Session activation failed')
  isActive = active
  phone.backgroundAudio = active && mode.shouldPlayInBackground && mode.playsInSilentMode
  if (phone.os === 'ios' || !active) phone.musicLowered = active && ducks()
}

/** On Android only a clip that is playing holds the audio focus. */
export const createAudioPlayer = () => ({
  seekTo: async () => {},
  play() {
    if (isActive) phone.musicLowered = ducks()
  },
})
