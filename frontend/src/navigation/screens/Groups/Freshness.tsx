import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { AppText } from '../../../components/AppText'
import { IconButton } from '../../../components/IconButton'
import { Loading } from '../../../components/Loading'
import { Notice } from '../../../components/Notice'
import { deviceTimeZone } from '../../../device/locale'
import { formatInstant } from '../../../locales/format'

interface Props {
  /** Missing until a first copy has been fetched. */
  fetchedAt: number | undefined
  failed: boolean
  refresh(): void
}

export function Freshness({ fetchedAt, failed, refresh }: Props) {
  const { t } = useTranslation()
  if (fetchedAt)
    return (
      <View style={styles.line}>
        <AppText variant="small" tone="muted" style={styles.words}>
          {t('groups.lastUpdated', { time: formatInstant(fetchedAt, deviceTimeZone(), 'moment') })}
          {failed && `\n${t('groups.offline')}`}
        </AppText>
        <IconButton icon="refresh" label={t('groups.refresh')} onPress={refresh} />
      </View>
    )
  if (!failed) return <Loading />
  return (
    <Notice attention icon="cloud-offline-outline" text={t('common.unreachable')}>
      <ActionButton kind="second" label={t('common.retry')} onPress={refresh} />
    </Notice>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginVertical: -10 },
  words: { flex: 1 },
})
