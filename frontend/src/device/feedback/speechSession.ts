import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio'
import { Platform } from 'react-native'

let silence: AudioPlayer | undefined

/** On iOS this is also what lets the voice be heard while locked or on silent. */
export async function lowerOtherAudio() {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  })
  await setIsAudioActiveAsync(true)
  if (Platform.OS !== 'android') return
  // Android's voice never asks for audio focus, but a clip does. This one ends after ten seconds,
  // so the music comes back even if nothing wakes the app.
  silence ??= createAudioPlayer(require('../../../assets/silence.wav'))
  await silence.seekTo(0)
  silence.play()
}

export const restoreOtherAudio = () => setIsAudioActiveAsync(false)
