import { looksLikeInviteCode, readInviteCode } from '@relaxed/core/groups/inviteCode'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../../components/Basics/AppText'
import { TextForm } from '../../../../components/Form/TextForm'
import { explain } from '../../../../components/Basics/useAction'
import { joinGroup } from '../../../../stores/groups/groupsActions'
import { useInvitePreview } from '../../../../stores/groups/invitations'
import { QrScanner } from './QrScanner'
import { useGroupNavigation } from '../useGroupNavigation'
import { useNameQuestion } from '../useNameQuestion'

/** A link or a scan only fills in the code. Joining always takes a tap. */
export function JoinForm({ invitedWith = '' }: { invitedWith?: string }) {
  const { t } = useTranslation()
  const { openGroup } = useGroupNavigation()
  const nameQuestion = useNameQuestion()
  const [typed, setTyped] = useState(invitedWith)
  const [scans, setScans] = useState(0)
  const { name, problem, error, isFetching } = useInvitePreview(readInviteCode(typed))
  // A typed code that leads nowhere is more likely a slip than an old one.
  const linkProblem = Boolean(invitedWith) && typed === invitedWith && problem
  const prompt = linkProblem
    ? t(`groups.invitationProblem.${linkProblem}.title`)
    : t(isFetching ? 'groups.join.lookingUp' : 'groups.join.prompt')

  async function join(text: string) {
    if (await nameQuestion.save()) openGroup((await joinGroup(readInviteCode(text))).id)
  }

  return (
    <>
      <AppText variant="subtitle" heading={2} aria-live="polite">
        {name ? t('groups.join.invitedTo', { name }) : prompt}
      </AppText>
      {linkProblem && <AppText>{t(`groups.invitationProblem.${linkProblem}.body`)}</AppText>}
      <TextForm
        key={scans}
        initial={typed}
        field={{
          label: t('groups.join.code'),
          hint: t('groups.join.hint'),
          error: error ? explain(error) : undefined,
          autoCapitalize: 'characters',
          autoCorrect: false,
        }}
        onChange={setTyped}
        problemOf={(text) =>
          looksLikeInviteCode(readInviteCode(text))
            ? undefined
            : t('groups.error.invite_not_recognised')
        }
        submitLabel={t('groups.join.action')}
        onSubmit={join}
      >
        {nameQuestion.field}
      </TextForm>
      <QrScanner
        onScan={(code) => {
          setTyped(code)
          setScans(scans + 1)
        }}
      />
    </>
  )
}
