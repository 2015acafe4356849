import { deletedUsersSchema, signInSchema, type DeletionCheck } from '@relaxed/core/schemas/account'
import { z } from 'zod'
import { deviceLanguage } from '../../device/locale'
import type { Services } from '../createServices'

export type Verified = z.infer<typeof signInSchema>

export const requestCode = (services: Services, email: string) =>
  services.send(
    { method: 'POST', url: '/auth/request-code', data: { email, language: deviceLanguage() } },
    z.object({}),
  )

export const verifyCode = (services: Services, email: string, code: string) =>
  services.send({ method: 'POST', url: '/auth/verify', data: { email, code } }, signInSchema)

export const revokeSession = (services: Services, refreshToken: string) =>
  services.send({ method: 'POST', url: '/auth/sign-out', data: { refreshToken } }, z.object({}))

export const postDeletionCheck = (services: Services, data: DeletionCheck) =>
  services.send({ method: 'POST', url: '/auth/deletions', data }, deletedUsersSchema)

export async function isLocalServer(services: Services): Promise<boolean> {
  return (await services.send({ url: '/health' }, z.object({ mode: z.string() }))).mode === 'local'
}
