import type { PermissionKind, PermissionState } from './permissionTypes'

export const PERMISSION_KINDS: PermissionKind[] = ['location']

const STATES = { granted: 'granted', prompt: 'askedAtStart', denied: 'blocked' } as const

export async function readPermission(kind: PermissionKind): Promise<PermissionState> {
  if (kind !== 'location') return 'unavailable'
  return STATES[(await navigator.permissions.query({ name: 'geolocation' })).state]
}

export async function askPermission(): Promise<PermissionState> {
  const permission = await navigator.permissions.query({ name: 'geolocation' })
  let watch = 0
  const answer = await new Promise<PermissionState>((resolve) => {
    // The answer usually comes well before the first fix does.
    permission.onchange = () => resolve(STATES[permission.state])
    watch = navigator.geolocation.watchPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted'),
    )
  })
  navigator.geolocation.clearWatch(watch)
  return answer
}

export const openSettings = async () => false
