import type { Day } from '@relaxed/core/calendar'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { AppText } from '../../../components/Basics/AppText'
import { ConfirmButton } from '../../../components/Messages/ConfirmButton'
import { Notice } from '../../../components/Messages/Notice'
import { useAction } from '../../../components/Basics/useAction'
import { formatDay } from '../../../locales/format'

interface Props {
  /** One for each run, oldest first. */
  days: Day[]
  onAnswer(keep: boolean): unknown
  cancelLabel: string
  onCancel(): void
}

const MOST_DAYS_LISTED = 6

/** The dates tell the runner whether these runs are their own or somebody else's. */
export function GuestRunChoices({ days, onAnswer, cancelLabel, onCancel }: Props) {
  const { t } = useTranslation()
  const add = useAction(() => onAnswer(true))
  const count = days.length
  const dates = [...new Set(days)].map((day) => formatDay(day, 'dated'))
  return (
    <>
      <AppText centred>{t('signIn.guestRuns.body', { count })}</AppText>
      <AppText variant="strong" centred>
        {dates.length > MOST_DAYS_LISTED
          ? t('signIn.guestRuns.range', { first: dates[0], last: dates.at(-1) })
          : dates.map((date) => date.replaceAll(' ', '\u00a0')).join(' · ')}
      </AppText>
      {add.error && <Notice attention text={add.error} />}
      <ActionButton label={t('signIn.guestRuns.add')} busy={add.busy} onPress={add.run} />
      <ActionButton kind="second" label={cancelLabel} disabled={add.busy} onPress={onCancel} />
      <ConfirmButton
        label={t('signIn.guestRuns.erase')}
        title={t('signIn.guestRuns.eraseTitle', { count })}
        body={t('signIn.guestRuns.eraseBody')}
        confirm={t('signIn.guestRuns.eraseConfirm')}
        onConfirm={() => onAnswer(false)}
      />
    </>
  )
}
