import { useEffect } from 'react'
import { create } from 'zustand'
import { isInFront } from '../device/screen/foreground'
import { askPermission, PERMISSION_KINDS, readPermission } from '../device/sensors/permissions'
import type { PermissionKind, PermissionState } from '../device/sensors/permissionTypes'

export { openSettings, PERMISSION_KINDS } from '../device/sensors/permissions'

const RECHECK_MS = 5000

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

/** Location can be switched off from the notification shade, so it is read again `whileInDoubt`. */
export function useLocationState(whileInDoubt: boolean) {
  useEffect(() => {
    if (!whileInDoubt) return
    const check = () => isInFront() && checkPermission('location')
    void check()
    const timer = setInterval(check, RECHECK_MS)
    return () => clearInterval(timer)
  }, [whileInDoubt])
  return usePermissions(({ location }) => location) ?? 'granted'
}
