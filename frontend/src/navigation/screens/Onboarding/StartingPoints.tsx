import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Card } from '../../../components/Card'
import { Icon } from '../../../components/Icon'
import { STARTING_POINTS } from '../../../storage/profile'
import { updateOnboarding, useOnboarding } from '../../../stores/profile'
import { usePalette } from '../../../theme'

const ICONS = {
  new: 'footsteps-outline',
  returning: 'partly-sunny-outline',
  calmer: 'leaf-outline',
} as const

export function StartingPoints() {
  const { t } = useTranslation()
  const { green, card } = usePalette()
  const { startingPoint } = useOnboarding()
  return (
    <View role="radiogroup" aria-label={t('onboarding.startingPoint.title')} style={styles.options}>
      {STARTING_POINTS.map((point) => {
        const chosen = point === startingPoint
        return (
          <Pressable
            key={point}
            role="radio"
            aria-checked={chosen}
            onPress={() => updateOnboarding({ startingPoint: chosen ? null : point })}
            style={({ pressed }) => pressed && styles.pressed}
          >
            <Card style={[styles.option, { borderColor: chosen ? green : card }]}>
              <Icon name={chosen ? 'checkmark-circle' : ICONS[point]} size={28} />
              <View style={styles.words}>
                <AppText variant="strong">{t(`onboarding.startingPoint.${point}.title`)}</AppText>
                <AppText variant="small" tone="muted">
                  {t(`onboarding.startingPoint.${point}.body`)}
                </AppText>
              </View>
            </Card>
          </Pressable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  options: { gap: 12 },
  option: { flexDirection: 'row', alignItems: 'center', borderWidth: 2 },
  words: { flex: 1 },
  pressed: { opacity: 0.7 },
})
