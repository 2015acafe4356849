import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/Basics/AppText'
import { ConfirmDialog } from '../../../components/Messages/ConfirmDialog'
import { Icon, type IconName } from '../../../components/Basics/Icon'
import { Tappable } from '../../../components/Basics/Tappable'
import { removeRun } from '../../../stores/savedRun'
import { ROW, TOUCH_TARGET, useLargeText } from '../../../theme'

interface ActionProps {
  icon: IconName
  label: string
  spokenLabel: string
  destructive?: boolean
  onPress(): void
}

function Action({ icon, label, spokenLabel, destructive, onPress }: ActionProps) {
  const tone = destructive ? 'danger' : 'green'
  return (
    <Tappable aria-label={spokenLabel} onPress={onPress} style={styles.action}>
      <Icon name={icon} tone={tone} size={20} />
      <AppText variant="small" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  )
}

/** Share, trim and delete. The first two need the route to be on the phone. */
export function RunActions({ id, hasRoute }: { id: string; hasRoute: boolean }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [asking, setAsking] = useState(false)
  return (
    <View style={[styles.actions, !useLargeText() && styles.row]}>
      {hasRoute && (
        <>
          <Action
            icon="share-outline"
            label={t('run.detail.short.share')}
            spokenLabel={t('run.share.title')}
            onPress={() => navigation.navigate('ShareRun', { id })}
          />
          <Action
            icon="cut-outline"
            label={t('run.detail.short.trim')}
            spokenLabel={t('trim.title')}
            onPress={() => navigation.navigate('TrimRun', { id })}
          />
        </>
      )}
      <Action
        destructive
        icon="trash-outline"
        label={t('run.detail.confirmDelete.confirm')}
        spokenLabel={t('run.detail.delete')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          destructive
          title={t('run.detail.confirmDelete.title')}
          body={t('run.detail.confirmDelete.body')}
          confirm={t('run.detail.confirmDelete.confirm')}
          onConfirm={() => removeRun(id)}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { gap: 8 },
  row: { flexDirection: 'row' },
  action: {
    ...ROW,
    flexGrow: 1,
    justifyContent: 'center',
    gap: 5,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 3,
  },
  label: { fontWeight: '600' },
})
