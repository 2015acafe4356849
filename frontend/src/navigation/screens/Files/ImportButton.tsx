import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { useImport } from '../../../stores/files'

/** Also the way back to an import that is under way, or whose report has not been seen. */
export function ImportButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const label = useImport(({ progress, result }) =>
    progress ? 'files.importing' : result ? 'files.seeReport' : 'files.import',
  )
  return (
    <ActionButton
      kind="quiet"
      icon="download-outline"
      label={t(label)}
      onPress={() => navigation.navigate('ImportRuns')}
    />
  )
}
