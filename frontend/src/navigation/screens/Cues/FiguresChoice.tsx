import { useTranslation } from 'react-i18next'
import { Choice } from '../../../components/Form/Choice'
import { updatePreferences, useQuietFigures } from '../../../stores/preferences'

export function FiguresChoice() {
  const { t } = useTranslation()
  const chosen = useQuietFigures() ? 'quiet' : 'all'
  return (
    <Choice
      label={t('live.figures.title')}
      options={['all', 'quiet'] as const}
      labelOf={(option) => t(`live.figures.${option}`)}
      value={chosen}
      onChange={(option) => updatePreferences({ quietFigures: option === 'quiet' })}
      hint={t(`live.figures.${chosen}Hint`)}
    />
  )
}
