import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/Basics/AppText'
import { Card } from '../../../components/Layout/Card'
import { Illustration } from '../../../components/Illustrations/Illustration'
import { STARTING_POINTS, useOnboarding } from '../../../stores/profile'
import { useLargeText } from '../../../theme'
import { chooseStartingPoint } from './saveProgress'

const PICTURE_HEIGHT = 140

/** One tap both chooses and goes on. */
export function StartingPoints() {
  const { t } = useTranslation()
  const stacked = useLargeText()
  const before = useOnboarding().startingPoint
  return STARTING_POINTS.map((startingPoint) => (
    <Card flush key={startingPoint}>
      <Pressable
        role="button"
        onPress={() => chooseStartingPoint(startingPoint, before)}
        style={({ pressed }) => [!stacked && styles.row, pressed && styles.pressed]}
      >
        <View style={!stacked && styles.picture}>
          <Illustration square picture={startingPoint} height={PICTURE_HEIGHT} />
        </View>
        <View style={[styles.words, !stacked && styles.beside]}>
          <AppText variant="strong">{t(`onboarding.startingPoint.${startingPoint}.title`)}</AppText>
          <AppText variant="small" tone="muted">
            {t(`onboarding.startingPoint.${startingPoint}.body`)}
          </AppText>
        </View>
      </Pressable>
    </Card>
  ))
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  picture: { width: '44%' },
  words: { gap: 2, paddingHorizontal: 14, paddingVertical: 10 },
  beside: { flex: 1 },
  pressed: { opacity: 0.7 },
})
