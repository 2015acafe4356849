import * as Speech from 'expo-speech'
import { i18n } from '../../locales/i18n'
import { monotonicNow } from '../clock'
import { onForeground } from '../screen/foreground'
import { lowerOtherAudio, restoreOtherAudio } from './speechSession'

/** A voice that is interrupted or missing may never report that it has ended. */
const LONGEST_LINE_MS = 10_000

const RELEASE_EVERY_MS = 5000

/** Counts lines and stops, so that one which was overtaken leaves the audio to its successor. */
let latest = 0
let isSpeaking = false

function say(text: string) {
  return new Promise<void>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The voice did not answer')), LONGEST_LINE_MS)
    const ended = (error?: Error) => {
      clearTimeout(timer)
      if (error) reject(error)
      else resolve()
    }
    Speech.speak(text, {
      // Android takes a language alone, and would not find "es-ES".
      language: i18n.language,
      onDone: () => ended(),
      onStopped: () => ended(),
      onError: ended,
    })
  })
}

/** Says a line over any music, in place of one under way. False if the phone could not. */
export async function speak(text: string): Promise<boolean> {
  const mine = ++latest
  isSpeaking = true
  try {
    await Speech.stop()
    if (mine === latest) await lowerOtherAudio()
    if (mine === latest) await say(text)
    return true
  } catch {
    return mine !== latest
  } finally {
    // Also when it was stopped while the music was still being lowered.
    if (mine === latest || !isSpeaking) await release()
  }
}

async function release() {
  isSpeaking = false
  await Promise.allSettled([Speech.stop(), restoreOtherAudio()])
}

export function stopSpeaking() {
  if (!isSpeaking) return
  latest++
  void release()
}

/**
 * When a phone call ends, expo-audio takes the audio again for a line that fell in it, and keeps
 * it. Nothing tells of that, so once a line has been said, the audio is released over and over.
 */
export function keepAudioReleased(onTick: (listener: () => void) => unknown) {
  let releasedAt = -Infinity
  function releaseIfIdle() {
    if (!latest || isSpeaking) return
    releasedAt = monotonicNow()
    restoreOtherAudio().catch(() => {})
  }
  onTick(() => monotonicNow() - releasedAt >= RELEASE_EVERY_MS && releaseIfIdle())
  onForeground(releaseIfIdle)
}
