import type { Thought } from '@relaxed/core/habits/thoughts'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/Basics/AppText'
import { Card } from '../../../components/Layout/Card'
import { guardTaps } from '../../../components/Layout/DoubleTapGuard'
import { Hint } from '../../../components/Basics/Hint'
import { Icon, type IconName } from '../../../components/Basics/Icon'
import { IconButton } from '../../../components/Basics/IconButton'
import type { StartingPoint } from '../../../stores/profile'
import { ROW, TOUCH_TARGET, useLargeText } from '../../../theme'

type Name = Thought | `easingIn.${StartingPoint}`

const ICONS: Record<Name, IconName> = {
  'easingIn.new': 'footsteps-outline',
  'easingIn.returning': 'partly-sunny-outline',
  'easingIn.calmer': 'leaf-outline',
  soreLegs: 'body-outline',
  easyPace: 'chatbubbles-outline',
  restDays: 'cafe-outline',
  walking: 'walk-outline',
  beingSeen: 'flashlight-outline',
  heavyDays: 'rainy-outline',
  shoes: 'shirt-outline',
  yourOwnWay: 'heart-outline',
}

export function ThoughtCard({ name, dismiss }: { name: Name; dismiss?(): void }) {
  const { t } = useTranslation()
  const largeText = useLargeText()
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        {!largeText && <Icon name={ICONS[name]} size={20} />}
        <AppText variant="strong" heading={2} style={styles.title}>
          {t(`thoughts.${name}.title`)}
        </AppText>
        {dismiss && (
          <IconButton
            icon="close"
            label={t('thoughts.dismiss')}
            onPress={() => {
              guardTaps()
              dismiss()
            }}
          />
        )}
      </View>
      <AppText>{t(`thoughts.${name}.body`)}</AppText>
      {(name.startsWith('easingIn') || name === 'soreLegs' || name === 'heavyDays') && (
        <Hint>{t('thoughts.safety')}</Hint>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingTop: 2, paddingBottom: 12 },
  top: { ...ROW, gap: 8, minHeight: TOUCH_TARGET, marginRight: -12, marginBottom: -8 },
  title: { flex: 1, paddingVertical: 8 },
})
