import { shownProgress, shownThreshold, type Badge } from '@relaxed/core/habits/badges'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '../../../components/Basics/AppText'
import { Hint } from '../../../components/Basics/Hint'
import { BadgeMedal } from '../../../components/Habits/BadgeMedal'
import { Card } from '../../../components/Layout/Card'
import { badgeWords } from '../../../components/Habits/badgeWords'
import { deviceTimeZone } from '../../../device/locale'
import { formatInstant } from '../../../locales/format'
import { useProfile } from '../../../stores/profile'

interface Props {
  badge: Badge
  earned: boolean
  children: ReactNode
}

function BadgeCard({ badge, earned, children }: Props) {
  const { units } = useProfile()
  return (
    <Card accessible testID={`badge-${badge.code}`} style={styles.card}>
      <BadgeMedal code={badge.code} earned={earned} />
      <AppText variant="strong" centred>
        {badgeWords(badge.code, units).title}
      </AppText>
      {children}
    </Card>
  )
}

const Detail = ({ text }: { text: string }) => <Hint centred>{text}</Hint>

export function EarnedBadgeCard({ badge, earnedAt }: { badge: Badge; earnedAt: string }) {
  const { t } = useTranslation()
  const { units } = useProfile()
  return (
    <BadgeCard earned badge={badge}>
      {badge.rule === 'totalKm' && <Detail text={badgeWords(badge.code, units).about} />}
      <AppText variant="small" tone="green" centred>
        {t('badges.earned')}
      </AppText>
      <Detail text={formatInstant(Date.parse(earnedAt), deviceTimeZone(), 'dated')} />
    </BadgeCard>
  )
}

/** `reached` is where the runner stands on the badge's rule. A zero is never shown. */
export function NextBadgeCard({ badge, reached }: { badge: Badge; reached: number }) {
  const { t } = useTranslation()
  const { units } = useProfile()
  const done = shownProgress(badge, reached, units)
  const progress = t(`badges.progress.${badge.rule}`, {
    done,
    of: shownThreshold(badge, units),
    unit: units,
  })
  return (
    <BadgeCard earned={false} badge={badge}>
      <Detail text={done ? progress : badgeWords(badge.code, units).about} />
    </BadgeCard>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 4, paddingVertical: 16, paddingHorizontal: 8 },
})
