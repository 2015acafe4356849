import { useNavigation } from '@react-navigation/native'
import { useLayoutEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { usePhase } from '../../../stores/run/liveRun'
import { useFinishedRun } from '../../../stores/run/summary'
import { NotFound } from '../NotFound'
import { LiveRun } from './Live/LiveRun'
import { Reviewing } from './Reviewing'
import { RunSummary } from './Summary/RunSummary'

/** Live run or Run summary. The recorder decides which, however the run came to end. */
export function CurrentRun() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const phase = usePhase()
  const finished = useFinishedRun()
  const [hadRun] = useState(Boolean(phase))
  const title = t(phase === 'finished' ? 'run.summary.title' : 'live.title')
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title])
  if (finished) return <RunSummary run={finished} />
  if (phase === 'finished') return <Reviewing />
  if (phase) return <LiveRun />
  // A run that was just saved or discarded leaves a blank screen to slide away.
  return hadRun ? null : <NotFound />
}
