import { DEFAULT_MESSAGE_TIME } from '@relaxed/core/schemas/profile'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Card } from '../../../components/Card'
import { Choice } from '../../../components/Form/Choice'
import { WhenField } from '../../../components/Form/WhenField'
import { setMessageTime, useProfile } from '../../../stores/profile'

export function DailyMessageSetting() {
  const { t } = useTranslation()
  const { messageTime } = useProfile()
  return (
    <Card>
      <Choice
        label={t('profile.message.title')}
        options={['on', 'off'] as const}
        labelOf={(option) => t(`profile.message.${option}`)}
        value={messageTime ? 'on' : 'off'}
        onChange={(option) =>
          setMessageTime(option === 'on' ? (messageTime ?? DEFAULT_MESSAGE_TIME) : null)
        }
      />
      {messageTime && (
        <WhenField
          mode="time"
          label={t('profile.message.time')}
          value={messageTime}
          onChange={(time) => time && setMessageTime(time)}
        />
      )}
      {Platform.OS === 'web' && (
        <AppText variant="small" tone="muted">
          {t('profile.message.browser')}
        </AppText>
      )}
    </Card>
  )
}
