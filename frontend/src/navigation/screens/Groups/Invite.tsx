import type { Group } from '@relaxed/core/schemas/group'
import { createURL } from 'expo-linking'
import { useTranslation } from 'react-i18next'
import { Platform, Share, StyleSheet, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import { ActionButton } from '../../../components/ActionButton'
import { AppText } from '../../../components/AppText'
import { Card } from '../../../components/Card'
import { ConfirmButton } from '../../../components/ConfirmButton'
import { Section } from '../../../components/Section'
import { renewInvite } from '../../../services/groupService'
import { refreshGroup } from '../../../stores/groups'
import { usePalette } from '../../../theme'

export function Invite({ group: { id, name }, code }: { group: Group; code: string }) {
  const { t } = useTranslation()
  const { qrInk, qrPaper } = usePalette()
  const link = createURL(`join/${code}`)
  return (
    <Section title={t('groups.invite.title')}>
      <Card>
        <View accessible role="img" aria-label={t('groups.invite.qr')} style={styles.qr}>
          <QRCode value={link} size={180} quietZone={16} color={qrInk} backgroundColor={qrPaper} />
        </View>
        <AppText variant="subtitle" centred selectable testID="invite-code" style={styles.code}>
          {code}
        </AppText>
        <AppText variant="small" tone="muted" centred selectable>
          {t('groups.invite.body')} {Platform.OS === 'web' && link}
        </AppText>
        {Platform.OS !== 'web' && (
          <ActionButton
            kind="second"
            icon="share-outline"
            label={t('groups.invite.share')}
            onPress={() =>
              Share.share({ message: t('groups.invite.message', { name, code, link }) })
            }
          />
        )}
        <ConfirmButton
          kind="quiet"
          label={t('groups.invite.renew')}
          body={t('groups.invite.renewBody')}
          onConfirm={() => renewInvite(id).then(() => refreshGroup(id))}
        />
      </Card>
    </Section>
  )
}

const styles = StyleSheet.create({
  qr: { alignSelf: 'center' },
  code: { letterSpacing: 3 },
})
