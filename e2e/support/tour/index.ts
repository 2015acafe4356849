import type { Phone } from '../phone'
import { visitBackup } from './backup'
import { visitFiles } from './files'
import { visitGroups } from './groups'
import { visitLiveRun } from './liveRun'
import { visitLookingBack } from './lookingBack'
import { visitOnboarding } from './onboarding'
import { visitProfile } from './profile'
import { visitRefusals } from './refusals'
import { visitSignIn } from './signIn'
import { beginVisit } from './visit'

const PARTS = [
  visitSignIn,
  visitOnboarding,
  visitLiveRun,
  visitLookingBack,
  visitFiles,
  visitProfile,
  visitGroups,
  visitBackup,
  visitRefusals,
]

/** Visits every screen as a new runner would. */
export async function tour(...given: Parameters<typeof beginVisit>) {
  const visit = beginVisit(...given)
  for (const part of PARTS) await part(visit)
}

/** Sets the browser's own font size, which the app follows as it would a phone's text size. */
export async function enlargeText({ context, page }: Phone, scale: number) {
  const session = await context.newCDPSession(page)
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } })
}
