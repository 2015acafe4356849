import { useNavigation } from '@react-navigation/native'
import { isRecentlyCompleted } from '@relaxed/core/groups/challenges'
import type { Challenge, Group } from '@relaxed/core/schemas/group'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/Basics/AppText'
import { ProgressBar } from '../../../components/Basics/ProgressBar'
import { Row } from '../../../components/Basics/Row'
import { useToday } from '../../../stores/today'
import { useProgress } from './Challenges/useProgress'

function ChallengeBar({ challenge }: { challenge: Challenge }) {
  const { share, words } = useProgress(challenge)
  return (
    <View style={styles.bar}>
      <ProgressBar share={share} />
      <AppText variant="small">{`${challenge.title} · ${words}`}</AppText>
    </View>
  )
}

export function GroupRow({ group: { id, name, memberCount, challenges } }: { group: Group }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const challenge =
    challenges.find(({ state }) => state === 'active') ??
    challenges.find((each) => isRecentlyCompleted(each, today))
  return (
    <Row
      title={name}
      details={[t('groups.memberCount', { count: memberCount })]}
      onPress={() => navigation.navigate('GroupDetail', { id })}
    >
      {challenge && <ChallengeBar challenge={challenge} />}
    </Row>
  )
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', gap: 6, paddingTop: 8, paddingRight: 6 },
})
