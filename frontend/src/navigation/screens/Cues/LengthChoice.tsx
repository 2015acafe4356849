import { OUTING_LENGTHS, USUAL_OUTING_LENGTHS } from '@relaxed/core/cues/settings'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Choice } from '../../../components/Form/Choice'
import { updatePreferences, usePreferences } from '../../../stores/preferences'
import { LengthStepper } from './LengthStepper'

const FIRST_OWN_LENGTH = 15 * 60

/** About how long to be out: one of the usual lengths, the runner's own, or open. */
export function LengthChoice() {
  const { t } = useTranslation()
  const { rhythm, outingLength } = usePreferences()
  // The stepper stays while it passes a usual length.
  const [isStepping, setIsStepping] = useState(false)
  const isOwn = outingLength && (isStepping || !USUAL_OUTING_LENGTHS.includes(outingLength))
  const options = [...USUAL_OUTING_LENGTHS, 'own', 'open'] as const

  function change(length: number | null, stepping: boolean) {
    setIsStepping(stepping)
    updatePreferences({ outingLength: length })
  }

  return (
    <>
      <Choice
        label={t('cues.length.title')}
        options={options.filter((option) => option !== 'open' || rhythm !== 'byFeel')}
        labelOf={(option) =>
          typeof option === 'number' ? String(option / 60) : t(`cues.length.${option}`)
        }
        value={isOwn ? 'own' : (outingLength ?? 'open')}
        onChange={(option) =>
          option === 'own'
            ? change(outingLength ?? FIRST_OWN_LENGTH, true)
            : change(option === 'open' ? null : option, false)
        }
      />
      {isOwn && (
        <LengthStepper
          name={t('cues.length.ownName')}
          lengths={OUTING_LENGTHS}
          value={outingLength}
          onChange={(length) => change(length, true)}
        />
      )}
    </>
  )
}
