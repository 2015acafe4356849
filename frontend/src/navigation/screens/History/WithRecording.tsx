import type { StaticScreenProps } from '@react-navigation/native'
import type { Recording } from '@relaxed/core/schemas/run'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { Loading } from '../../../components/Basics/Loading'
import { Notice } from '../../../components/Messages/Notice'
import { Page } from '../../../components/Layout/Page'
import { useRecording } from '../../../stores/runs'
import { useFinishedRun } from '../../../stores/run/summary'
import { NotFound } from '../NotFound'

export type RunScreenProps = StaticScreenProps<{ id: string }>

/** Stands in for a restored run's route while it is fetched. */
export function AwaitedRoute({ failed, retry }: { failed: boolean; retry(): void }) {
  const { t } = useTranslation()
  if (!failed) return <Loading />
  return (
    <Notice icon="cloud-offline-outline" text={t('run.map.unavailable')}>
      <ActionButton kind="second" label={t('common.retry')} onPress={retry} />
    </Notice>
  )
}

/** Finds a run with its points, whether it is saved or waiting on Run summary. */
export function WithRecording({
  id,
  children,
}: {
  id: string
  children(run: Recording): ReactNode
}) {
  const finished = useFinishedRun()
  const { run, recording, ...awaited } = useRecording(id)
  const found = recording ?? (finished?.id === id && finished)
  if (found) return children(found)
  if (!run) return <NotFound />
  return (
    <Page>
      <AwaitedRoute {...awaited} />
    </Page>
  )
}
