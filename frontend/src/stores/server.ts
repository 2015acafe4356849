import { createSampleRun } from '../recording/sampleRun'
import { isLocalServer } from '../services/api/authService'

export { getAbout, privacyUrl } from '../services/api/aboutService'

/** Only in the web build, and only against a server in local mode. */
export const offersSampleRun = async () => createSampleRun !== null && isLocalServer()
