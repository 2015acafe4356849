import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { Hint } from '../../../components/Basics/Hint'
import { IconButton } from '../../../components/Basics/IconButton'
import { Loading } from '../../../components/Basics/Loading'
import { Message } from '../../../components/Messages/Message'
import { explain } from '../../../components/Basics/useAction'
import { deviceTimeZone } from '../../../device/locale'
import { formatInstant } from '../../../locales/format'
import { ROW, TOUCH_TARGET, usePalette } from '../../../theme'

interface Props {
  /** Missing until a first copy has been fetched. */
  fetchedAt: number | undefined
  /** For a screen that lists nothing, which only needs to say when a refresh fails. */
  undated?: boolean
  query: {
    error: Error | null
    isFetching: boolean
    refetch(options?: { cancelRefetch: boolean }): unknown
  }
}

/** Says how old the copy on screen is, and fetches a new one whenever the screen comes into view. */
export function Freshness({ fetchedAt, undated, query: { error, isFetching, refetch } }: Props) {
  const { t } = useTranslation()
  const { green } = usePalette()
  const refresh = useCallback(() => void refetch({ cancelRefetch: false }), [refetch])
  useFocusEffect(refresh)

  if (fetchedAt && undated && !error) return null
  if (fetchedAt)
    return (
      <View style={styles.line}>
        <Hint style={styles.words} aria-live="polite">
          {[
            !undated &&
              t('groups.lastUpdated', {
                time: formatInstant(fetchedAt, deviceTimeZone(), 'moment'),
              }),
            error && explain(error),
          ]
            .filter(Boolean)
            .join('\n')}
        </Hint>
        {isFetching ? (
          <ActivityIndicator
            color={green}
            aria-label={t('groups.refreshing')}
            style={styles.busy}
          />
        ) : (
          <IconButton icon="refresh" label={t('groups.refresh')} onPress={refresh} />
        )}
      </View>
    )
  if (isFetching || !error) return <Loading />
  return (
    <Message picture="offline" title={t('groups.notLoaded')} body={explain(error)}>
      <ActionButton kind="second" label={t('common.retry')} onPress={refresh} />
    </Message>
  )
}

const styles = StyleSheet.create({
  line: { ...ROW, marginVertical: -10 },
  words: { flex: 1, paddingVertical: 10 },
  busy: { width: TOUCH_TARGET, height: TOUCH_TARGET },
})
