import { needsSettings, type PermissionState } from '../../device/sensors/permissionTypes'
import { i18n } from '../../locales/i18n'

/** What stands in the way of location, and how to clear it. */
export function locationProblem(state: PermissionState): string {
  return i18n.t(`permissions.help.${needsSettings(state) ? state : 'askable'}`)
}
