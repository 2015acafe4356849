import type { RouteDrawing } from '@relaxed/core/route/drawing'
import { revealOf } from '@relaxed/core/route/reveal'
import { useEffect, useMemo, useState } from 'react'
import { Easing } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

export const REVEAL_MS = 1600
const ease = Easing.inOut(Easing.quad)

/** The drawing, growing from its start once, unless motion is reduced. */
export function useReveal(drawing: RouteDrawing, wanted = false): RouteDrawing {
  const animated = !useReducedMotion() && wanted
  const [share, setShare] = useState(0)
  const reveal = useMemo(() => animated && revealOf(drawing), [animated, drawing])

  useEffect(() => {
    if (!animated) return
    const startedAt = performance.now()
    let frame = requestAnimationFrame(function advance() {
      const elapsed = Math.min(1, (performance.now() - startedAt) / REVEAL_MS)
      setShare(ease(elapsed))
      if (elapsed < 1) frame = requestAnimationFrame(advance)
    })
    return () => cancelAnimationFrame(frame)
  }, [animated])

  return reveal ? reveal(share) : drawing
}
