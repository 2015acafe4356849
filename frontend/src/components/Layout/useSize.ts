import type { Size } from '@relaxed/core/route/viewport'
import { useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

/** The size that a view was given. A hidden screen reports zero, which is ignored. */
export function useSize() {
  const [size, setSize] = useState<Size>()
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    layout.width > 0 && setSize({ width: layout.width, height: layout.height })
  return [size, onLayout] as const
}
