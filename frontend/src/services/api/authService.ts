import { deletedUsersSchema, signInSchema, type DeletionCheck } from '@relaxed/core/schemas/account'
import { z } from 'zod'
import { deviceLanguage } from '../../device/locale'
import { send } from './client'

export type SignIn = z.infer<typeof signInSchema>

export const requestCode = (email: string) =>
  send(
    { method: 'POST', url: '/auth/request-code', data: { email, language: deviceLanguage() } },
    z.object({}),
  )

export const verifyCode = (email: string, code: string) =>
  send({ method: 'POST', url: '/auth/verify', data: { email, code } }, signInSchema)

export const revokeSession = (refreshToken: string) =>
  send({ method: 'POST', url: '/auth/sign-out', data: { refreshToken } }, z.object({}))

export const postDeletionCheck = (data: DeletionCheck) =>
  send({ method: 'POST', url: '/auth/deletions', data }, deletedUsersSchema)

export async function isLocalServer(): Promise<boolean> {
  return (await send({ url: '/health' }, z.object({ mode: z.string() }))).mode === 'local'
}
