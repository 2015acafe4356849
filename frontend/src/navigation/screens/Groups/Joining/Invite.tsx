import type { StaticScreenProps } from '@react-navigation/native'
import { inviteLink } from '@relaxed/core/groups/inviteCode'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import { toast } from 'sonner-native'
import { ActionButton } from '../../../../components/Basics/ActionButton'
import { AppText } from '../../../../components/Basics/AppText'
import { Card } from '../../../../components/Layout/Card'
import { ConfirmButton } from '../../../../components/Messages/ConfirmButton'
import { Page } from '../../../../components/Layout/Page'
import { Hint } from '../../../../components/Basics/Hint'
import { useAction } from '../../../../components/Basics/useAction'
import { copyText } from '../../../../device/clipboard'
import { buildSettings } from '../../../../device/buildSettings'
import { renewInvite } from '../../../../stores/groups/groupsActions'
import { usePalette } from '../../../../theme'
import { NotFound } from '../../NotFound'
import { CAN_SHARE, shareText } from '../shareText'
import { WithGroup, type LoadedGroup } from '../WithGroup'

function Invitation({ group: { id, name, inviteCode: code }, freshness }: LoadedGroup) {
  const { t } = useTranslation()
  const { qrInk, qrPaper } = usePalette()
  const link = inviteLink(buildSettings().apiUrl ?? '', code ?? '')
  const share = useAction(() => shareText(t('groups.invite.message', { name, code, link })))
  const copy = async () =>
    toast(t((await copyText(link)) ? 'groups.invite.copied' : 'groups.invite.notCopied'))

  if (!code) return <NotFound body={t('groups.invite.creatorOnly')} />
  return (
    <Page>
      {freshness}
      <Card>
        <AppText centred>{t('groups.invite.body', { name })}</AppText>
        <View accessible role="img" aria-label={t('groups.invite.qr')} style={styles.qr}>
          <QRCode value={link} size={200} quietZone={16} color={qrInk} backgroundColor={qrPaper} />
        </View>
        <AppText variant="subtitle" centred selectable testID="invite-code" style={styles.code}>
          {code}
        </AppText>
        <Hint centred selectable>
          {link}
        </Hint>
      </Card>
      {CAN_SHARE && (
        <ActionButton icon="share-outline" label={t('groups.invite.share')} onPress={share.run} />
      )}
      <ActionButton
        kind={CAN_SHARE ? 'second' : 'main'}
        icon="copy-outline"
        label={t('groups.invite.copy')}
        onPress={copy}
      />
      <ConfirmButton
        kind="quiet"
        label={t('groups.invite.renew')}
        body={t('groups.invite.renewBody')}
        onConfirm={() => renewInvite(id)}
      />
    </Page>
  )
}

export function Invite({ route }: StaticScreenProps<{ id: string }>) {
  return (
    <WithGroup undated id={route.params.id}>
      {(loaded) => <Invitation {...loaded} />}
    </WithGroup>
  )
}

const styles = StyleSheet.create({
  qr: { alignSelf: 'center' },
  code: { letterSpacing: 3 },
})
