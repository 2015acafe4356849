import { clamp } from '@relaxed/core/clamp'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../../components/Basics/AppText'
import { Slider, type SliderProps } from '../../../../components/Form/Slider'
import { IconButton } from '../../../../components/Basics/IconButton'
import { ROW } from '../../../../theme'

type Props = Omit<SliderProps, 'label'> & { end: 'start' | 'end' }

/** Moves one end of a run: roughly with the slider, and a step at a time with the buttons. */
export function TrimControl({ end, ...slider }: Props) {
  const { t } = useTranslation()
  const { value, max, lowerLimit = 0, upperLimit = max, spokenValue, onChange } = slider
  const nudge = (steps: number) => onChange(clamp(value + steps, lowerLimit, upperLimit))
  return (
    <View>
      <View style={styles.words}>
        <AppText variant="strong">{t(`trim.${end}.title`)}</AppText>
        <AppText tone="muted" aria-live="polite">
          {spokenValue}
        </AppText>
      </View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t(`trim.${end}.earlier`)}
          onPress={() => nudge(-1)}
        />
        <Slider label={t(`trim.${end}.slider`)} {...slider} />
        <IconButton
          icon="chevron-forward"
          label={t(`trim.${end}.later`)}
          onPress={() => nudge(1)}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  row: { ...ROW, marginHorizontal: -12 },
})
