import type { en } from '../en'
import { badges } from './badges'
import { common } from './common'
import { cues } from './cues'
import { details } from './details'
import { files } from './files'
import { groups } from './groups'
import { home } from './home'
import { leftOut } from './leftOut'
import { live } from './live'
import { onboarding } from './onboarding'
import { permissions } from './permissions'
import { profile } from './profile'
import { recording } from './recording'
import { run } from './run'
import { signIn } from './signIn'
import { thoughts } from './thoughts'
import { sync } from './sync'
import { trim } from './trim'
import { welcome } from './welcome'
import { yourMap } from './yourMap'

export const es: typeof en = {
  badges,
  common,
  cues,
  details,
  files,
  groups,
  home,
  leftOut,
  live,
  onboarding,
  permissions,
  profile,
  recording,
  run,
  signIn,
  thoughts,
  sync,
  trim,
  welcome,
  yourMap,
}
