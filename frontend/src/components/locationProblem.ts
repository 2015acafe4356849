import type { PermissionState } from '../device/permissionTypes'
import { i18n } from '../locales/i18n'

/** What stands in the way of location, and how to clear it. */
export function locationProblem(state: PermissionState): string {
  const needsSettings = state === 'blocked' || state === 'approximate' || state === 'servicesOff'
  return i18n.t(`permissions.help.${needsSettings ? state : 'askable'}`)
}
