import { aboutSchema } from '@relaxed/core/schemas/about'
import { send } from './client'

/** Who runs the server, and where to write to them. */
export const getAbout = () => send({ url: '/about' }, aboutSchema)
