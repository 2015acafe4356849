import { useMemo } from 'react'

/** The same list for as long as it holds the same values. */
export function useSteady<T>(list: readonly T[] | undefined): T[] {
  const text = useMemo(() => JSON.stringify(list ?? []), [list])
  return useMemo(() => JSON.parse(text), [text])
}
