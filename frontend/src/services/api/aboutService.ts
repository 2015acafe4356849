import { aboutSchema } from '@relaxed/core/schemas/about'
import { deviceLanguage } from '../../device/locale'
import type { Services } from '../createServices'

/** Who runs the server, and where to write to them. */
export const getAbout = (services: Services) => services.send({ url: '/about' }, aboutSchema)

/** Null in a build that has no server. */
export function privacyUrl(services: Services): string | null {
  const server = services.serverAddress()
  return server && `${server}/privacy#${deviceLanguage()}`
}
