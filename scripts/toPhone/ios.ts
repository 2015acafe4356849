import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { z } from 'zod'
import { onlyOne, outputOf, type Env, type Plan } from './tools'

/** Expo's modules are written for Swift 6.2. */
const OLDEST_XCODE = 26
const EXAMPLE_ID = 'org.example.relaxedrunning'

const part = z.record(z.string(), z.unknown()).default({})
const deviceSchema = z.object({
  connectionProperties: part,
  deviceProperties: part,
  hardwareProperties: part,
})
const listSchema = z.object({ result: z.object({ devices: z.array(deviceSchema) }) })

function knownDevices(env: Env) {
  const folder = mkdtempSync(join(tmpdir(), 'devices-'))
  const file = join(folder, 'list.json')
  try {
    const printed = outputOf(env, 'xcrun', 'devicectl', 'list', 'devices', '--json-output', file)
    if (printed === undefined) return []
    return listSchema.parse(JSON.parse(readFileSync(file, 'utf8'))).result.devices
  } finally {
    rmSync(folder, { recursive: true })
  }
}

function findPhone(env: Env): { udid?: string; problem?: string } {
  // The list also has watches, and phones that are only on the same network.
  const phones = knownDevices(env).filter(
    ({ connectionProperties, hardwareProperties }) =>
      hardwareProperties.platform === 'iOS' && connectionProperties.transportType === 'wired',
  )
  const [phone] = phones
  if (phone?.connectionProperties.pairingState !== 'paired')
    return { problem: 'An iPhone. Plug it in, unlock it, and tap Trust.' }
  if (phone.deviceProperties.developerModeStatus === 'disabled')
    return { problem: "Developer Mode. Turn it on in the phone's Settings, Privacy & Security." }
  return { udid: String(phone.hardwareProperties.udid), problem: onlyOne(phones) }
}

export function planIos(env: Env): Plan {
  const xcode = Number(outputOf(env, 'xcodebuild', '-version')?.match(/Xcode (\d+)/)?.[1])
  const identities = outputOf(env, 'security', 'find-identity', '-p', 'codesigning', '-v')
  const developer = identities?.match(/Develop(?:ment|er):.*\((\w+)\)"/)?.[1]
  const phone = xcode ? findPhone(env) : {}
  const problems = [
    !(xcode >= OLDEST_XCODE) &&
      `Xcode ${OLDEST_XCODE} or later, on a Mac. Install it with its iOS platform, open it once, and run \`sudo xcode-select -s /Applications/Xcode.app\`.`,
    !outputOf(env, 'pod', '--version') && 'CocoaPods. Run `brew install cocoapods`.',
    !developer &&
      "A signing certificate. In Xcode's Settings, add your Apple account, which may be a free one, then choose Manage Certificates and add Apple Development.",
    phone.problem,
  ]
  // An identifier belongs to the first account that signs with it.
  const isOwnId = env.APP_ID && env.APP_ID !== EXAMPLE_ID
  return {
    missing: problems.filter((problem) => typeof problem === 'string'),
    options: ['--configuration', 'Release', '--device', phone.udid ?? ''],
    settings: {
      ...(!isOwnId && { APP_ID: `${EXAMPLE_ID}.dev${developer?.toLowerCase()}` }),
      NO_APP_LINKS: '1',
    },
    afterwards:
      'The app is on the phone, which can be unplugged. With a free account it opens for seven days.',
  }
}
