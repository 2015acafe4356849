import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/Basics/AppText'
import { Card } from '../../../components/Layout/Card'
import { skyAt, LaneAtHour } from '../../../components/Illustrations/LaneAtHour'
import { dailyMessage } from '../../../stores/dailyMessage'
import { useCalendar } from '../../../stores/today'
import { GAP, usePalette } from '../../../theme'

/** The daily message, written in the sky of this time of day. */
export function TodayCard({ roomy }: { roomy: boolean }) {
  const { t } = useTranslation()
  const { today, hour } = useCalendar()
  return (
    <Card flush style={{ backgroundColor: usePalette()[skyAt(hour)] }}>
      <View
        role="group"
        aria-label={t('home.today')}
        style={[styles.message, roomy && styles.abovePicture]}
      >
        <AppText variant={roomy ? 'subtitle' : 'strong'}>{dailyMessage(today)}</AppText>
      </View>
      {roomy && <LaneAtHour hour={hour} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  message: { padding: GAP },
  abovePicture: { paddingBottom: 0 },
})
