import { useState } from 'react'
import { useQuietFigures } from '../../stores/preferences'

/** Quiet figures on one screen. Asking for the rest there does not change the preference. */
export function useShownFigures() {
  const [asked, setAsked] = useState(false)
  const isQuiet = useQuietFigures() && !asked
  return { isQuiet, onShowAll: isQuiet ? () => setAsked(true) : undefined }
}
