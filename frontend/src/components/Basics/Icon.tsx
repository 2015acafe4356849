import Ionicons from '@expo/vector-icons/Ionicons'
import type { ComponentProps } from 'react'
import { usePalette, type Palette } from '../../theme'

export type IconName = ComponentProps<typeof Ionicons>['name']

export const ICON_FONT = Ionicons.font

interface Props {
  name: IconName
  tone?: keyof Palette
  size?: number
}

/** Always beside words that say the same, so screen readers skip it. */
export function Icon({ name, tone = 'green', size = 22 }: Props) {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />
}
