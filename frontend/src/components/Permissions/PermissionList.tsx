import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { needsSettings, type PermissionKind } from '../../device/sensors/permissionTypes'
import {
  checkPermissions,
  PERMISSION_KINDS,
  requestPermission,
  usePermissions,
} from '../../stores/permissions'
import { ActionButton } from '../Basics/ActionButton'
import { AppText } from '../Basics/AppText'
import { Card } from '../Layout/Card'
import { Hint } from '../Basics/Hint'
import { Icon, type IconName } from '../Basics/Icon'
import { SettingsButton } from './SettingsButton'

const ICONS: Record<PermissionKind, IconName> = {
  location: 'navigate-outline',
  backgroundLocation: 'lock-closed-outline',
  motion: 'footsteps-outline',
  notifications: 'notifications-outline',
}

function PermissionCard({ kind }: { kind: PermissionKind }) {
  const { t } = useTranslation()
  const { [kind]: state, location } = usePermissions()
  const title = t(`permissions.${kind}.title`)
  const granted = state === 'granted'
  const needed = state !== 'notNeeded'
  // Android offers background location only once "while using" has been given.
  const waiting = needed && kind === 'backgroundLocation' && location !== 'granted'
  const reason = needed ? t(`permissions.${kind}.reason`) : t('permissions.notNeeded')
  return (
    <Card testID={`permission-${kind}`}>
      <View style={styles.top}>
        <Icon name={granted && !waiting ? 'checkmark-circle' : ICONS[kind]} size={26} />
        <View style={styles.words}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="small" tone="green" aria-live="polite">
            {waiting ? t('permissions.locationFirst') : state && t(`permissions.state.${state}`)}
          </AppText>
          <Hint>
            {reason} {needed && !granted && t(`permissions.${kind}.skipped`)}
          </Hint>
        </View>
      </View>
      {!waiting && state === 'askable' && (
        <ActionButton
          kind="second"
          label={t('permissions.setUp')}
          spokenLabel={`${t('permissions.setUp')}: ${title}`}
          onPress={() => requestPermission(kind).then(checkPermissions)}
        />
      )}
      {!waiting && needsSettings(state) && (
        <SettingsButton
          kind="second"
          state={state}
          spokenLabel={`${t('common.settings')}: ${title}`}
        />
      )}
    </Card>
  )
}

/** Each permission with its reason and its real state. No prompt appears without a tap. */
export function PermissionList() {
  return PERMISSION_KINDS.map((kind) => <PermissionCard key={kind} kind={kind} />)
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', gap: 12 },
  words: { flex: 1, gap: 2 },
})
