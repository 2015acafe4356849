import type { Challenge } from '@relaxed/core/schemas/group'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../../components/Basics/AppText'
import { Card } from '../../../../components/Layout/Card'
import { Icon } from '../../../../components/Basics/Icon'
import { IconButton } from '../../../../components/Basics/IconButton'
import { ProgressBar } from '../../../../components/Basics/ProgressBar'
import { useAction } from '../../../../components/Basics/useAction'
import { formatDay } from '../../../../locales/format'
import { ROW, useLargeText, usePalette } from '../../../../theme'
import { shareText } from '../shareText'
import { useProgress } from './useProgress'

interface Props {
  challenge: Challenge
  groupName: string
  /** For the creator, who can end or delete it. */
  onMore?(): void
}

export function ChallengeCard({ challenge, groupName, onMore }: Props) {
  const { t } = useTranslation()
  const { green, greenSoft } = usePalette()
  const largeText = useLargeText()
  const { title, state, startsOn, endsOn, endedOn, completedOn } = challenge
  const { share, words } = useProgress(challenge)
  const isCompleted = state === 'completed'
  const tell = useAction(() =>
    shareText(t('groups.challenge.shareLine', { title, group: groupName, total: words })),
  )
  const dates = (completedOn ? [completedOn] : [startsOn, endsOn])
    .map((day) => formatDay(day, 'dated'))
    .join(' – ')
  return (
    <Card
      testID="challenge"
      style={[styles.card, isCompleted && { backgroundColor: greenSoft, borderColor: green }]}
    >
      <View style={styles.top}>
        {isCompleted && !largeText && <Icon name="checkmark-circle" size={26} />}
        <AppText variant="strong" style={styles.title}>
          {title}
        </AppText>
        <View style={styles.buttons}>
          {isCompleted && (
            <IconButton
              icon="share-outline"
              label={t('groups.challenge.share', { title })}
              onPress={tell.run}
            />
          )}
          {onMore && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('groups.challenge.more', { title })}
              onPress={onMore}
            />
          )}
        </View>
      </View>
      <ProgressBar share={share} />
      <AppText>{words}</AppText>
      <AppText variant="small" tone={isCompleted ? 'text' : 'muted'}>
        {state === 'ended' && endedOn
          ? t('groups.challenge.endedOn', { day: formatDay(endedOn, 'dated') })
          : `${t(`groups.challenge.state.${state}`)} · ${dates}`}
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 8, borderWidth: 1.5, borderColor: 'transparent' },
  top: { ...ROW, gap: 8, marginBottom: 4 },
  title: { flex: 1 },
  buttons: { flexDirection: 'row', margin: -12, marginLeft: 0 },
})
