import type { SharedRun } from '@relaxed/core/schemas/group'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../../components/Basics/ActionButton'
import { AppText } from '../../../../components/Basics/AppText'
import { Notice } from '../../../../components/Messages/Notice'
import { Section } from '../../../../components/Layout/Section'
import { useAction } from '../../../../components/Basics/useAction'
import { RunSheet } from './RunSheet'
import { SharedRunCard } from './SharedRunCard'
import type { LoadedGroup } from '../WithGroup'

type Props = LoadedGroup['feed'] & Pick<LoadedGroup, 'group' | 'isCreator'>

export function Feed({ group, isCreator, runs, hasOlderRuns, loadOlderRuns }: Props) {
  const { t } = useTranslation()
  const older = useAction(loadOlderRuns)
  const [chosen, setChosen] = useState<SharedRun>()
  return (
    <Section title={t('groups.feed.title')}>
      {!runs.length && !hasOlderRuns && <AppText tone="muted">{t('groups.feed.empty')}</AppText>}
      {runs.map((run) => (
        <SharedRunCard key={run.id} run={run} onMore={setChosen} />
      ))}
      {older.error && <Notice attention text={older.error} />}
      {hasOlderRuns && (
        <ActionButton
          kind="second"
          label={t('groups.feed.older')}
          busy={older.busy}
          onPress={older.run}
        />
      )}
      {chosen && (
        <RunSheet
          group={group}
          isCreator={isCreator}
          run={chosen}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Section>
  )
}
