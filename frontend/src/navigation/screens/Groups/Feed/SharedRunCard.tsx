import type { SharedRun } from '@relaxed/core/schemas/group'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../../components/Basics/AppText'
import { Card } from '../../../../components/Layout/Card'
import { Hint } from '../../../../components/Basics/Hint'
import { IconButton } from '../../../../components/Basics/IconButton'
import { SharedRouteMap } from '../../../../components/Route/SharedRouteMap'
import { formatDay } from '../../../../locales/format'
import { useRun } from '../../../../stores/runs'
import { useLargeText } from '../../../../theme'

interface Props {
  run: SharedRun
  onMore(run: SharedRun): void
}

export const SharedRunCard = memo(function SharedRunCard({ run, onMore }: Props) {
  const { t } = useTranslation()
  const { id, displayName: name, day, note, shape } = run
  const sideBySide = !useLargeText()
  const isOwn = Boolean(useRun(id))
  return (
    <Card testID="shared-run" style={sideBySide && styles.row}>
      <SharedRouteMap shape={shape} label={t('groups.feed.route', { name })} />
      <View style={sideBySide && styles.fill}>
        <View style={styles.row}>
          <View style={styles.fill}>
            <AppText variant="strong">
              {isOwn ? `${name} (${t('groups.members.you')})` : name}
            </AppText>
            <Hint>{formatDay(day, 'short')}</Hint>
          </View>
          {!isOwn && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('groups.feed.more', { name })}
              onPress={() => onMore(run)}
            />
          )}
        </View>
        {note && <AppText>{note}</AppText>}
      </View>
    </Card>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
})
