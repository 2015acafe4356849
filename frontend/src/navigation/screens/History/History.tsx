import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/Basics/AppText'
import { Message } from '../../../components/Messages/Message'
import { NewBadges } from '../../../components/Habits/NewBadges'
import { Notice } from '../../../components/Messages/Notice'
import { RestoreNotice } from '../../../components/Account/RestoreNotice'
import { formatDay } from '../../../locales/format'
import { useOutbox, useRunIndex } from '../../../stores/runs'
import type { RunEntry } from '../../../stores/savedRun'
import { useIsRestoring, usePullToRefresh } from '../../../stores/sync'
import { COLUMN, GAP } from '../../../theme'
import { ImportButton } from '../Files/ImportButton'
import { YourMapCard } from '../YourMap/YourMapCard'
import { RunList } from './RunList'
import { RunRow } from './RunRow'

const PAGE = 50

const monthOf = (entry?: RunEntry) => entry?.day.slice(0, 7)

function Month({ entry }: { entry: RunEntry }) {
  return (
    <AppText variant="strong" tone="muted" heading={2} style={styles.month}>
      {formatDay(entry.day, 'month')}
    </AppText>
  )
}

export function History() {
  const { t } = useTranslation()
  const index = useRunIndex()
  const deletedButShared = Object.values(useOutbox()).includes('deleteShared')
  const isRestoring = useIsRestoring()
  const pullToRefresh = usePullToRefresh()
  // The list measures every item it is given, so it gets them a page at a time.
  const [count, setCount] = useState(PAGE)
  const entries = useMemo(() => index.slice(0, count), [index, count])
  return (
    <View style={styles.list}>
      <RunList
        {...pullToRefresh}
        data={entries}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => setCount(entries.length + PAGE)}
        renderItem={({ item, index: i }) => (
          <>
            {monthOf(item) !== monthOf(entries[i - 1]) && <Month entry={item} />}
            <RunRow entry={item} />
          </>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <RestoreNotice />
            {deletedButShared && <Notice attention text={t('run.history.stillShared')} />}
            <NewBadges />
            <YourMapCard />
            {!entries.length && !isRestoring && (
              <Message
                picture="noRuns"
                title={t('run.history.empty')}
                body={t('run.history.emptyHint')}
              />
            )}
            <ImportButton />
          </View>
        }
      />
    </View>
  )
}

const styles = StyleSheet.create({
  list: { ...COLUMN, flex: 1 },
  header: { paddingHorizontal: GAP, paddingTop: GAP, gap: 8 },
  month: { paddingHorizontal: GAP, paddingTop: 12, paddingBottom: 8 },
})
