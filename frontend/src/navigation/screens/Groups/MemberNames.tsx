import type { GroupDetail } from '@relaxed/core/schemas/group'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Card } from '../../../components/Card'
import { Section } from '../../../components/Section'
import { useMemberMarks } from './useMemberMarks'

/** Everyone in a few lines. Each name is a text of its own, so that a line never ends inside one. */
export function MemberNames({ group }: { group: GroupDetail }) {
  const { t } = useTranslation()
  const marksOf = useMemberMarks(group)
  const { members } = group
  return (
    <Section title={t('groups.memberCount', { count: members.length })}>
      <Card>
        <View testID="members" style={styles.names}>
          {members.map(({ userId, displayName }, i) => (
            <AppText key={userId} style={styles.name}>
              {displayName}
              {marksOf(userId) && ` (${marksOf(userId)})`}
              {i < members.length - 1 && '\u00a0·\u00a0'}
            </AppText>
          ))}
        </View>
      </Card>
    </Section>
  )
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap' },
  name: { maxWidth: '100%' },
})
