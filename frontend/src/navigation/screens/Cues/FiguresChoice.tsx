import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/Basics/AppText'
import { Choice } from '../../../components/Form/Choice'
import { updatePreferences, useQuietFigures } from '../../../stores/preferences'

export function FiguresChoice() {
  const { t } = useTranslation()
  const chosen = useQuietFigures() ? 'quiet' : 'all'
  return (
    <View style={styles.choice}>
      <Choice
        label={t('live.figures.title')}
        options={['all', 'quiet'] as const}
        labelOf={(option) => t(`live.figures.${option}`)}
        value={chosen}
        onChange={(option) => updatePreferences({ quietFigures: option === 'quiet' })}
      />
      <AppText variant="small" tone="muted">
        {t(`live.figures.${chosen}Hint`)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  choice: { gap: 6 },
})
