import { TURN_LENGTHS, WARM_UP_LENGTHS } from '@relaxed/core/cues/settings'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { Sheet } from '../../../components/Messages/Sheet'
import { updatePreferences, usePreferences } from '../../../stores/preferences'
import { LengthStepper } from './LengthStepper'

export function OwnLengths({ onClose }: { onClose(): void }) {
  const { t } = useTranslation()
  const { own } = usePreferences()
  return (
    <Sheet title={t('cues.rhythm.own')} onClose={onClose}>
      {(['warmUp', 'jog', 'walk'] as const).map((turn) => (
        <LengthStepper
          key={turn}
          name={t(`cues.own.${turn}`)}
          lengths={turn === 'warmUp' ? WARM_UP_LENGTHS : TURN_LENGTHS}
          value={own[turn]}
          onChange={(length) => updatePreferences({ own: { ...own, [turn]: length } })}
        />
      ))}
      <ActionButton label={t('cues.own.done')} onPress={onClose} />
    </Sheet>
  )
}
