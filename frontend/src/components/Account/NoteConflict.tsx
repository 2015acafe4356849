import { useTranslation } from 'react-i18next'
import { settleOtherNote, type StoredRun } from '../../stores/savedRun'
import { ActionButton } from '../Basics/ActionButton'
import { AppText } from '../Basics/AppText'
import { Notice } from '../Messages/Notice'
import { useAction } from '../Basics/useAction'

/** Shows the other text of a note that two phones changed, until the runner chooses. */
export function NoteConflict({ run }: { run: StoredRun }) {
  const { t } = useTranslation()
  const settle = useAction(settleOtherNote)
  const other = run.otherNotes?.[0]
  if (other === undefined) return null
  const words = other ? 'note' : 'clearedNote'
  return (
    <Notice attention icon="phone-portrait-outline" text={t(`sync.${words}.body`)}>
      {other !== '' && <AppText selectable>{other}</AppText>}
      {settle.error && <AppText variant="small">{settle.error}</AppText>}
      <ActionButton
        kind="second"
        label={t(`sync.${words}.use`)}
        onPress={() => settle.run(run.id, other, true)}
      />
      <ActionButton
        kind="quiet"
        label={t(`sync.${words}.discard`)}
        onPress={() => settle.run(run.id, other, false)}
      />
    </Notice>
  )
}
