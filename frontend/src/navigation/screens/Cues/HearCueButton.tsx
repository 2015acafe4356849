import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { Notice } from '../../../components/Messages/Notice'
import { usePreferences } from '../../../stores/preferences'
import { previewCue, stopSpeaking } from '../../../stores/run/cues'

export function HearCueButton({ kind }: { kind: 'second' | 'quiet' }) {
  const { t } = useTranslation()
  const settings = usePreferences()
  const heard = useRef(0)
  const silent = settings.output === 'vibration'
  const [spoke, setSpoke] = useState(true)
  useEffect(() => stopSpeaking, [])
  return (
    <>
      {!spoke && !silent && <Notice attention text={t('cues.noVoice')} />}
      <ActionButton
        kind={kind}
        icon={silent ? 'phone-portrait-outline' : 'volume-medium-outline'}
        label={t(silent ? 'cues.feel' : 'cues.hear')}
        onPress={() => previewCue(settings, heard.current++).then(setSpoke)}
      />
    </>
  )
}
