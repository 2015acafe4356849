import type { Checkpoint } from '../checkpoint'
import { isRide } from './movement'
import { periodOf, type Stretch } from './outings'

export interface Label {
  kind: 'ride' | 'rest'
  from: number
  to: number
}

export async function labelsOf(outing: Stretch[], checkpoint: Checkpoint): Promise<Label[]> {
  return (await isRide(outing, checkpoint)) ? [{ kind: 'ride', ...periodOf(outing) }] : []
}
