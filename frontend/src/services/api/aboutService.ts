import { aboutSchema } from '@relaxed/core/schemas/about'
import { deviceLanguage } from '../../device/locale'
import { send, serverAddress } from './client'

/** Who runs the server, and where to write to them. */
export const getAbout = () => send({ url: '/about' }, aboutSchema)

/** Null in a build that has no server. */
export function privacyUrl(): string | null {
  const server = serverAddress()
  return server && `${server}/privacy#${deviceLanguage()}`
}
