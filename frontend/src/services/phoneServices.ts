import { buildSettings } from '../device/buildSettings'
import { reportCrash } from '../device/crashReports'
import { removeSharedFiles, shareFile } from '../device/files'
import { readPhoneId } from '../device/keychain/phoneId'
import { readSecret, removeSecret, writeSecret } from '../device/keychain/secrets'
import { phoneData } from '../storage/phoneData'
import { http } from './api/http'
import { createServices } from './createServices'

/** The ones that are wired to the real storage, keychain and network. */
export const services = createServices(phoneData, {
  // Each is wrapped, so that its library loads only if it is needed.
  apiUrl: () => buildSettings().apiUrl,
  request: (config) => http.request(config),
  secret: {
    read: () => readSecret(),
    write: (text) => writeSecret(text),
    remove: () => removeSecret(),
  },
  readPhoneId: () => readPhoneId(),
  reportCrash: (error) => reportCrash(error),
  shareFile: (...args) => shareFile(...args),
  removeSharedFiles: () => removeSharedFiles(),
})
