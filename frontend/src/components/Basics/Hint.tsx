import type { ComponentProps } from 'react'
import { AppText } from './AppText'

/** Small, muted words that explain or date what is beside them. */
export const Hint = (props: Omit<ComponentProps<typeof AppText>, 'variant' | 'tone'>) => (
  <AppText variant="small" tone="muted" {...props} />
)
