import { StackActions, useNavigation, useRoute } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { toast } from 'sonner-native'
import { startRun } from '../../../stores/run/liveRun'

/** What a tap on Start does, from Home or from the screen that explains location. */
export function useStart() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isHelp = useRoute().name === 'LocationHelp'
  return async () => {
    const outcome = await startRun().catch(() => 'locationFailed' as const)
    if (outcome === 'needsLocation' && isHelp) toast(t('permissions.help.stillOff'))
    else if (outcome === 'needsLocation') navigation.navigate('LocationHelp')
    else if (outcome === 'storageFull' || outcome === 'locationFailed') toast(t(`home.${outcome}`))
    else if (!isHelp) navigation.navigate('CurrentRun')
    else if (navigation.isFocused()) navigation.dispatch(StackActions.replace('CurrentRun'))
  }
}
