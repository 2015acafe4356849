import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { startSampleRun, usePhase } from '../../../stores/run/liveRun'
import { offersSampleRun } from '../../../stores/server'

export function SampleRunButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const phase = usePhase()
  const [offered, setOffered] = useState(false)
  useEffect(() => void offersSampleRun().then(setOffered, () => {}), [])
  if (!offered || phase) return null
  const play = () =>
    startSampleRun(t('live.sampleNote')).then(() => navigation.navigate('CurrentRun'))
  return (
    <ActionButton kind="quiet" icon="play-circle-outline" label={t('home.sample')} onPress={play} />
  )
}
