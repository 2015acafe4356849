import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/Basics/AppText'
import { Hint } from '../../../components/Basics/Hint'
import { Tappable } from '../../../components/Basics/Tappable'
import { Card } from '../../../components/Layout/Card'
import { Illustration } from '../../../components/Illustrations/Illustration'
import { STARTING_POINTS, useOnboarding } from '../../../stores/profile'
import { ROW, useLargeText } from '../../../theme'
import { chooseStartingPoint } from './saveProgress'

const PICTURE_HEIGHT = 140

/** One tap both chooses and goes on. */
export function StartingPoints() {
  const { t } = useTranslation()
  const stacked = useLargeText()
  const before = useOnboarding().startingPoint
  return STARTING_POINTS.map((startingPoint) => (
    <Card flush key={startingPoint}>
      <Tappable
        onPress={() => chooseStartingPoint(startingPoint, before)}
        style={!stacked && styles.row}
      >
        <View style={!stacked && styles.picture}>
          <Illustration square picture={startingPoint} height={PICTURE_HEIGHT} />
        </View>
        <View style={[styles.words, !stacked && styles.beside]}>
          <AppText variant="strong">{t(`onboarding.startingPoint.${startingPoint}.title`)}</AppText>
          <Hint>{t(`onboarding.startingPoint.${startingPoint}.body`)}</Hint>
        </View>
      </Tappable>
    </Card>
  ))
}

const styles = StyleSheet.create({
  row: ROW,
  picture: { width: '44%' },
  words: { gap: 2, paddingHorizontal: 14, paddingVertical: 10 },
  beside: { flex: 1 },
})
