import { disguise } from '@relaxed/core/recording/details/disguise'
import { traceOf } from '@relaxed/core/recording/details/entries'
import { version } from '../../../package.json'
import { shareFile } from '../../device/files'
import { secureRandom } from '../../device/random'
import { systemName } from '../../device/system'
import { phoneDetails, phoneRecorder } from '../../recording/phoneRecorder'

/** False if the phone was too full for them, or an older release began the run. */
export const hasRecordingDetails = () => phoneDetails().isKept()

/** Offers the finished run's details in the share sheet. Nothing else ever sends them. */
export async function shareRecordingDetails({ disguised }: { disguised: boolean }) {
  const [run, trace] = [
    phoneRecorder().finishedRun(),
    traceOf(phoneDetails().entries(), Date.now()),
  ]
  if (!run || !trace) throw new Error('There are no details to share')
  const { distanceM, activeSeconds, steps } = run
  const text = JSON.stringify({
    format: 1,
    app: version,
    system: systemName(),
    disguised,
    measured: { distanceM, activeSeconds, steps },
    ...(disguised ? disguise(trace, secureRandom()) : trace),
  })
  await shareFile('recording-details.json', 'json', (write) =>
    write(new TextEncoder().encode(text)),
  )
}
