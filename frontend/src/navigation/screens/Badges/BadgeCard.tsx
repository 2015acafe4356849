import { shownProgress, shownThreshold, type Badge } from '@relaxed/core/badges'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '../../../components/AppText'
import { BadgeMedal } from '../../../components/BadgeMedal'
import { Card } from '../../../components/Card'
import { badgeWords } from '../../../components/badgeWords'
import { useProfile } from '../../../stores/profile'

interface Props {
  badge: Badge
  earned: boolean
  /** Where the runner stands on the badge's rule, if that is known. */
  reached: number | undefined
}

export function BadgeCard({ badge, earned, reached }: Props) {
  const { t } = useTranslation()
  const { units } = useProfile()
  const { title } = badgeWords(badge.code, units)
  const progress =
    reached !== undefined &&
    t(`badges.progress.${badge.code === 'firstRun' ? 'first' : badge.rule}`, {
      done: shownProgress(badge, reached, units),
      of: shownThreshold(badge, units),
      unit: units,
    })
  return (
    <Card accessible testID={`badge-${badge.code}`} style={styles.card}>
      <BadgeMedal code={badge.code} earned={earned} />
      <AppText variant="strong" centred>
        {title}
      </AppText>
      <AppText variant="small" tone={earned ? 'green' : 'muted'} centred>
        {earned ? t('badges.earned') : progress}
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 4, paddingVertical: 16, paddingHorizontal: 8 },
})
