import './defaultPhone'
import { randomUUID } from 'node:crypto'
import { createServices } from '../src/services/createServices'
import { openPhoneData } from '../src/storage/openPhoneData'
import { mmkvOn } from './mmkv'

/** The app's services in a new process on this phone. `request` stands in for axios's. */
export function servicesOn(phone, request) {
  const { keychain } = phone
  const data = openPhoneData({
    ...mmkvOn(phone),
    storageNames: () => [...phone.disk.keys()],
    region: () => phone.region,
  })
  return createServices(data, {
    request,
    apiUrl: () => phone.settings.apiUrl,
    secret: {
      read: async () => keychain.get('tokens')?.value ?? null,
      write: async (value) => void keychain.set('tokens', { value }),
      remove: async () => void keychain.delete('tokens'),
    },
    readPhoneId() {
      if (!keychain.has('phoneId')) keychain.set('phoneId', { value: randomUUID().slice(-8) })
      return keychain.get('phoneId').value
    },
    reportCrash: (error) => (phone.crashes ??= []).push(error),
    async shareFile(name, _type, fill) {
      const parts = []
      await fill((bytes) => parts.push(bytes))
      phone.shared.push({ name, bytes: Buffer.concat(parts) })
    },
    removeSharedFiles() {},
  })
}
