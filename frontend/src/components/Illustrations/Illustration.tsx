import { Landscape } from '../Landscape'

export type Picture =
  | 'welcome'
  | 'signIn'
  | 'keepRuns'
  | 'new'
  | 'returning'
  | 'calmer'
  | 'morning'
  | 'afternoon'
  | 'evening'
  | 'night'
  | 'noRuns'
  | 'emptyMap'
  | 'noGroups'
  | 'invitation'
  | 'noLocation'
  | 'ready'
  | 'tooShort'
  | 'notFound'
  | 'offline'
  | 'otherTab'
  | 'crash'

interface Props {
  picture: Picture
  height: number
  /** For the top of a card, which rounds it. */
  square?: boolean
}

export function Illustration({ height, square }: Props) {
  return <Landscape height={height} square={square} />
}
