import { Camera, CameraView } from 'expo-camera'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { Card } from '../../../components/Card'
import { Notice } from '../../../components/Notice'
import { SettingsButton } from '../../../components/SettingsButton'

export function QrScanner({ onScan }: { onScan(text: string): void }) {
  const { t } = useTranslation()
  const [state, setState] = useState<'closed' | 'open' | 'refused'>('closed')
  const open = async () =>
    setState((await Camera.requestCameraPermissionsAsync()).granted ? 'open' : 'refused')

  if (state === 'open')
    return (
      <Card flush>
        <CameraView
          style={styles.camera}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={({ data }) => {
            setState('closed')
            onScan(data)
          }}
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
