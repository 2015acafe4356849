import { badgeProgress, BADGES, type Badge } from '@relaxed/core/badges'
import { METRES_PER_UNIT } from '@relaxed/core/units'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '../../../components/AppText'
import { BadgeMedal } from '../../../components/BadgeMedal'
import { Card } from '../../../components/Card'
import { CardGrid } from '../../../components/CardGrid'
import { Page } from '../../../components/Page'
import { useEarnedBadges } from '../../../stores/badges'
import { useProfile } from '../../../stores/profile'
import { useRunIndex } from '../../../stores/runs'
import { useToday } from '../../../stores/today'

export function Badges() {
  const { t } = useTranslation()
  const { units } = useProfile()
  const earnedBadges = useEarnedBadges()
  const progress = badgeProgress(useRunIndex(), useToday())

  function progressOf({ rule, threshold }: Badge) {
    const scale = rule === 'totalKm' ? METRES_PER_UNIT.km / METRES_PER_UNIT[units] : 1
    const [done, of] = [Math.min(progress[rule], threshold), threshold].map((value) =>
      Math.floor(value * scale),
    )
    return t(`badges.progress.${rule}`, { done, of, unit: units })
  }

  return (
    <Page>
      <AppText tone="muted">{t('badges.intro')}</AppText>
      <CardGrid>
        {BADGES.map((badge) => {
          const earned = earnedBadges.some(({ badgeCode }) => badgeCode === badge.code)
          return (
            <Card key={badge.code} accessible testID={`badge-${badge.code}`} style={styles.card}>
              <BadgeMedal code={badge.code} earned={earned} />
              <AppText variant="strong" centred>
                {t(`badges.title.${badge.code}`)}
              </AppText>
              <AppText variant="small" tone={earned ? 'green' : 'muted'} centred>
                {earned ? t('badges.earned') : progressOf(badge)}
              </AppText>
            </Card>
          )
        })}
      </CardGrid>
    </Page>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 6, paddingVertical: 20, paddingHorizontal: 10 },
})
