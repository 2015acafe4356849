import { looksLikeInviteCode, readInviteCode } from '@relaxed/core/groups/inviteCode'
import { Camera, CameraView } from 'expo-camera'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ActionButton } from '../../../../components/Basics/ActionButton'
import { Card } from '../../../../components/Layout/Card'
import { Notice } from '../../../../components/Messages/Notice'
import { SettingsButton } from '../../../../components/Permissions/SettingsButton'

export function QrScanner({ onScan }: { onScan(code: string): void }) {
  const { t } = useTranslation()
  const [state, setState] = useState<'closed' | 'open' | 'sawOther' | 'refused' | 'failed'>(
    'closed',
  )
  const open = async () =>
    setState((await Camera.requestCameraPermissionsAsync()).granted ? 'open' : 'refused')

  function read({ data }: { data: string }) {
    const code = readInviteCode(data)
    if (!looksLikeInviteCode(code)) return setState('sawOther')
    setState('closed')
    onScan(code)
  }

  if (state === 'open' || state === 'sawOther')
    return (
      <Card flush>
        {state === 'sawOther' && <Notice attention text={t('groups.join.notAnInvite')} />}
        <CameraView
          style={styles.camera}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={read}
          onMountError={() => setState('failed')}
        />
        <ActionButton kind="quiet" label={t('common.cancel')} onPress={() => setState('closed')} />
      </Card>
    )
  return (
    <>
      <ActionButton
        kind="second"
        icon="qr-code-outline"
        label={t('groups.join.scan')}
        onPress={open}
      />
      {state === 'failed' && <Notice attention text={t('groups.join.cameraFailed')} />}
      {state === 'refused' && (
        <Notice attention text={t('groups.join.cameraOff')}>
          <SettingsButton kind="second" state="blocked" />
        </Notice>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  camera: { aspectRatio: 1 },
})
