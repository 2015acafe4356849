import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { Card } from '../../../components/Layout/Card'
import { Choice } from '../../../components/Form/Choice'
import { FieldError } from '../../../components/Form/FieldError'
import { WhenField } from '../../../components/Form/WhenField'
import { Hint } from '../../../components/Basics/Hint'
import { useAction } from '../../../components/Basics/useAction'
import { editProfile, useProfile } from '../../../stores/profile'

export function DailyMessageSetting() {
  const { t } = useTranslation()
  const { messageTime, lastMessageTime } = useProfile()
  const change = useAction((time: string | null) => {
    if (time !== messageTime) editProfile({ messageTime: time })
  })
  return (
    <Card>
      <Choice
        label={t('profile.message.title')}
        options={['on', 'off'] as const}
        labelOf={(option) => t(`profile.message.${option}`)}
        value={messageTime ? 'on' : 'off'}
        onChange={(option) => change.run(option === 'on' ? lastMessageTime : null)}
      />
      {messageTime && (
        <WhenField
          mode="time"
          label={t('profile.message.time')}
          value={messageTime}
          onChange={(time) => time && change.run(time)}
        />
      )}
      <FieldError error={change.error} />
      {Platform.OS === 'web' && <Hint>{t('profile.message.browser')}</Hint>}
    </Card>
  )
}
