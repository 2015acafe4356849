import { currentPhone } from '../testing/phone'

const phone = currentPhone()
let mode = {}
let isActive = true

const ducks = () => mode.interruptionMode === 'duckOthers'

export async function setAudioModeAsync(chosen) {
  mode = chosen
}

// A call has the audio, and the library takes it when the call ends, even if it was released since:
// iOS reactivates the session, and Android grants the focus that the library thought refused.
function lowerMusic() {
  if (phone.inCall) phone.process.afterCall = () => (phone.musicLowered = ducks())
  else phone.musicLowered = ducks()
}

/** On iOS the session itself lowers other audio. */
export async function setIsAudioActiveAsync(active) {
  isActive = active
  phone.backgroundAudio = active && mode.shouldPlayInBackground && mode.playsInSilentMode
  if (!active) phone.musicLowered = false
  else if (phone.os === 'ios') lowerMusic()
}

/** On Android only a clip that is playing holds the audio focus. */
export const createAudioPlayer = () => ({
  seekTo: async () => {},
  play: () => isActive && lowerMusic(),
})
