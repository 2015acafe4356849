import type { LeftOut } from '@relaxed/core/files/importReport'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { Row } from '../../../components/Basics/Row'
import { deviceTimeZone } from '../../../device/locale'
import { formatInstant, formatMinutes } from '../../../locales/format'
import { addLeftOut, type Adding } from '../../../stores/files'

const MINUTE_MS = 60_000

interface Props {
  activity: LeftOut
  state?: Adding
  /** Another one is being added. */
  disabled: boolean
}

export function LeftOutRow({ activity, state, disabled }: Props) {
  const { t } = useTranslation()
  const { reason, title, date, timeZone = deviceTimeZone(), parts = [], origin } = activity
  const day = typeof date === 'number' ? formatInstant(date, timeZone, 'dated') : date
  const isPart = reason === 'inPart'

  function lineFor(kind: 'ride' | 'rest') {
    const ms = parts.reduce((sum, part) => sum + (part.kind === kind ? part.to - part.from : 0), 0)
    const time = formatMinutes(Math.max(ms, MINUTE_MS) / 1000)
    return ms > 0 && t(`files.leftOut.part.${kind}`, { time })
  }
  const why = isPart ? [lineFor('ride'), lineFor('rest')] : [t(`files.leftOut.reason.${reason}`)]
  function linesNow() {
    if (!state || state === 'working') return why
    if (state === 'added') return [t(isPart ? 'files.leftOut.addedWhole' : 'files.leftOut.added')]
    if (state === 'alreadyHere') return [t('files.leftOut.alreadyHere')]
    return [...why, t(state === 'failed' ? 'common.failed' : `files.problem.${state}`)]
  }

  const label = t(isPart ? 'files.leftOut.addWhole' : 'files.leftOut.add')
  const canTry = !state || ['working', 'failed', 'cannotOpen'].includes(state)
  return (
    <View aria-live="polite">
      <Row title={title || day || '—'} details={[Boolean(title) && (day ?? null), ...linesNow()]}>
        {origin && canTry && (
          <ActionButton
            kind="quiet"
            icon="add"
            label={label}
            spokenLabel={[label, title, day].filter(Boolean).join(', ')}
            busy={state === 'working'}
            disabled={disabled}
            onPress={() => addLeftOut(activity)}
          />
        )}
      </Row>
    </View>
  )
}
