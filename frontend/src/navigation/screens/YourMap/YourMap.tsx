import { useNavigation } from '@react-navigation/native'
import type { Day } from '@relaxed/core/calendar'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppText } from '../../../components/Basics/AppText'
import { Hint } from '../../../components/Basics/Hint'
import { Message } from '../../../components/Messages/Message'
import { Page } from '../../../components/Layout/Page'
import { RestoreNotice } from '../../../components/Account/RestoreNotice'
import { useRunIndex } from '../../../stores/runs'
import { useIsRestoring } from '../../../stores/sync'
import { useToday } from '../../../stores/today'
import { COLUMN, GAP, usePalette } from '../../../theme'
import { RunRow } from '../History/RunRow'
import { AreaChoice } from './AreaChoice'
import { DaysOutCalendar } from './DaysOutCalendar'
import { RoutesMap } from './RoutesMap'
import { useAllRoutes } from './useAllRoutes'
import { useMapFocus } from './useMapFocus'
import { useRunsTotals } from './useRunsTotals'

/** Every route on one map, which is drawn on the phone and shown to nobody else. */
export function YourMap() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { card } = usePalette()
  const { bottom } = useSafeAreaInsets()
  const today = useToday()
  const index = useRunIndex()
  const isRestoring = useIsRestoring()
  const totals = useRunsTotals()
  const { routes, areas, isWhole } = useAllRoutes(index)
  const focus = useMapFocus(index, areas)
  const panel = useRef<ScrollView>(null)

  function chooseDay(day: Day) {
    focus.toggleDay(day)
    // The day's runs are listed at the top, which a small screen may have scrolled past.
    panel.current?.scrollTo({ y: 0 })
  }

  if (!index.length)
    return (
      <Page>
        <RestoreNotice />
        {!isRestoring && (
          <Message picture="emptyMap" title={t('yourMap.empty')} body={t('yourMap.emptyHint')} />
        )}
      </Page>
    )
  return (
    <View style={styles.screen}>
      <RoutesMap
        routes={routes}
        highlighted={focus.highlighted}
        places={focus.places}
        isWhole={isWhole}
        onOpenRun={(id) => navigation.navigate('RunDetail', { id })}
      />
      <ScrollView
        ref={panel}
        style={[styles.panel, { backgroundColor: card }]}
        contentContainerStyle={[COLUMN, { paddingBottom: bottom + 8 }]}
      >
        {focus.runsOfDay.map((entry) => (
          <RunRow key={entry.id} entry={entry} />
        ))}
        {!focus.day && (
          <View style={styles.words}>
            <AppText variant="subtitle" heading={2}>
              {totals.runs}
            </AppText>
            <AppText variant="small">{totals.outside}</AppText>
            <Hint testID={isWhole ? 'your-map-whole' : undefined}>
              {t(isWhole ? 'yourMap.hint' : 'yourMap.drawing')}
            </Hint>
          </View>
        )}
        {isRestoring && (
          <View style={styles.words}>
            <RestoreNotice />
          </View>
        )}
        <AreaChoice areas={areas} index={index} focus={focus} />
        <DaysOutCalendar index={index} today={today} chosen={focus.day} onChoose={chooseDay} />
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  panel: { flexGrow: 0, flexShrink: 1 },
  // As high as the row that takes its place, so that the calendar stays under the finger.
  words: {
    minHeight: 77,
    justifyContent: 'center',
    paddingHorizontal: GAP,
    paddingTop: 8,
    paddingBottom: 4,
  },
})
