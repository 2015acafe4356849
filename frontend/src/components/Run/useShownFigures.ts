import { useState } from 'react'
import { useQuietFigures } from '../../stores/preferences'
import { guardTaps } from '../Layout/DoubleTapGuard'

/** Quiet figures on one screen. Asking for the rest there does not change the preference. */
export function useShownFigures() {
  const [asked, setAsked] = useState(false)
  const isQuiet = useQuietFigures() && !asked
  function showAll() {
    guardTaps()
    setAsked(true)
  }
  return { isQuiet, onShowAll: isQuiet ? showAll : undefined }
}
