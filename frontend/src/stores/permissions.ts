import { create } from 'zustand'
import { askPermission, PERMISSION_KINDS, readPermission } from '../device/permissions'
import type { PermissionKind, PermissionState } from '../device/permissionTypes'

export const usePermissions = create<Partial<Record<PermissionKind, PermissionState>>>(() => ({}))

function remember(kind: PermissionKind, state: PermissionState) {
  usePermissions.setState({ [kind]: state })
  return state
}

export const checkPermission = async (kind: PermissionKind) =>
  remember(kind, await readPermission(kind))

export const checkPermissions = () => Promise.all(PERMISSION_KINDS.map(checkPermission))

// If the request itself fails, the state is still worth reading.
export const requestPermission = async (kind: PermissionKind) =>
  remember(kind, await askPermission(kind).catch(() => readPermission(kind)))
