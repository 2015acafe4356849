import { existsSync } from 'node:fs'
import { homedir } from 'node:os'
import { join } from 'node:path'
import { onlyOne, outputOf, type Env, type Plan } from './tools'

const JDK = { oldest: 17, newest: 21 }
/** Where Android Studio puts the SDK on macOS, Linux and Windows. */
const SDK_PLACES = ['Library/Android/sdk', 'Android/Sdk', 'AppData/Local/Android/Sdk']

function javaProblem(env: Env) {
  const javac = env.JAVA_HOME ? join(env.JAVA_HOME, 'bin/javac') : 'javac'
  const version = Number(outputOf(env, javac, '-version')?.match(/javac (?:1\.)?(\d+)/)?.[1])
  if (version >= JDK.oldest && version <= JDK.newest) return undefined
  const found = version ? `This one is ${version}` : 'None was found'
  return `A JDK from ${JDK.oldest} to ${JDK.newest}. ${found}. Install one, and set JAVA_HOME to it.`
}

function findPhone(env: Env, sdk: string): { model?: string; problem?: string } {
  const listed = outputOf(env, join(sdk, 'platform-tools/adb'), 'devices', '-l')
  if (listed === undefined)
    return { problem: "adb. Install Platform-Tools in Android Studio's SDK Manager." }
  const phones = listed
    .split('\n')
    .filter((line) => /^(?!emulator-)\S+\s+(device|unauthorized|no permissions)\b/.test(line))
  const [phone] = phones
  if (!phone)
    return {
      problem:
        'A phone. In its Settings, tap Build number seven times, turn on USB debugging under Developer options, and plug it in.',
    }
  const model = / model:(\S+)/.exec(phone)?.[1]
  const refusal = phone.includes('no permissions')
    ? 'Access to the USB port. Add udev rules for Android phones, and plug it in again.'
    : 'The phone\'s consent. Unlock it, and accept "Allow USB debugging".'
  return { model, problem: onlyOne(phones) ?? (model ? undefined : refusal) }
}

export function planAndroid(env: Env): Plan {
  const usual = SDK_PLACES.map((place) => join(env.HOME ?? homedir(), place))
  const sdk = (env.ANDROID_HOME ? [env.ANDROID_HOME] : usual).find(existsSync)
  const phone = sdk ? findPhone(env, sdk) : {}
  const problems = [
    javaProblem(env),
    !sdk && 'The Android SDK. Install Android Studio and open it once, or set ANDROID_HOME.',
    // With these accepted, Gradle fetches the NDK and the other parts that it needs.
    sdk &&
      !existsSync(join(sdk, 'licenses/android-sdk-license')) &&
      "The SDK's licence. Accept it in Android Studio, or with `sdkmanager --licenses`.",
    phone.problem,
  ]
  return {
    missing: problems.filter((problem) => typeof problem === 'string'),
    options: ['--variant', 'release', '--device', phone.model ?? ''],
    // Gradle does not look in the usual places.
    settings: { ANDROID_HOME: sdk ?? '' },
    afterwards: 'The app is on the phone, which can be unplugged.',
  }
}
