import type { Config } from '../config'
import { notFound } from '../refusal'

// The files by which iOS and Android check that the app may open this server's invite links.

export function appleAppLinks({ APP_ID, APPLE_TEAM_ID }: Config) {
  if (!APP_ID || !APPLE_TEAM_ID) throw notFound('file')
  const app = { appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: [{ '/': '/join/*' }] }
  return { applinks: { details: [app] } }
}

export function androidAppLinks({ APP_ID, ANDROID_CERT_SHA256 }: Config) {
  if (!APP_ID || !ANDROID_CERT_SHA256) throw notFound('file')
  const fingerprints = ANDROID_CERT_SHA256.split(',').map((print) => print.trim().toUpperCase())
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: fingerprints,
      },
    },
  ]
}
