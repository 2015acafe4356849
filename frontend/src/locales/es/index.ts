import type { en } from '../en'
import { badges } from './badges'
import { common } from './common'
import { groups } from './groups'
import { home } from './home'
import { live } from './live'
import { onboarding } from './onboarding'
import { permissions } from './permissions'
import { profile } from './profile'
import { run } from './run'
import { signIn } from './signIn'

export const es: typeof en = {
  badges,
  common,
  groups,
  home,
  live,
  onboarding,
  permissions,
  profile,
  run,
  signIn,
}
