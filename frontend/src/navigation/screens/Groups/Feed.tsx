import type { GroupDetail } from '@relaxed/core/schemas/group'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { AppText } from '../../../components/AppText'
import { Card } from '../../../components/Card'
import { Notice } from '../../../components/Notice'
import { SharedRouteMap } from '../../../components/Route/SharedRouteMap'
import { Section } from '../../../components/Section'
import { useAction } from '../../../components/useAction'
import { formatDay } from '../../../locales/format'
import type { Cached } from '../../../storage/groups'
import { loadOlderRuns } from '../../../stores/groups'

export function Feed({ group }: { group: Cached<GroupDetail> }) {
  const { t } = useTranslation()
  const older = useAction(() => loadOlderRuns(group))
  const { runs, nextCursor } = group.value
  return (
    <Section title={t('groups.feed.title')}>
      {!runs.length && <AppText tone="muted">{t('groups.feed.empty')}</AppText>}
      {runs.map(({ id, displayName, day, note, shape }) => (
        <Card key={id} testID="shared-run">
          <View>
            <AppText variant="strong">{displayName}</AppText>
            <AppText variant="small" tone="muted">
              {formatDay(day, 'short')}
            </AppText>
          </View>
          {note && <AppText>{note}</AppText>}
          <SharedRouteMap shape={shape} label={t('groups.feed.route', { name: displayName })} />
        </Card>
      ))}
      {older.error && <Notice attention text={older.error} />}
      {nextCursor && (
        <ActionButton
          kind="second"
          label={t('groups.feed.older')}
          busy={older.busy}
          onPress={older.run}
        />
      )}
    </Section>
  )
}
