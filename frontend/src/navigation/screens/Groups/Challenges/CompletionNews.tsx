import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '../../../../components/Layout/Card'
import { guardTaps } from '../../../../components/Layout/DoubleTapGuard'
import { Icon } from '../../../../components/Basics/Icon'
import { IconButton } from '../../../../components/Basics/IconButton'
import { Row } from '../../../../components/Basics/Row'
import { isInFront, onForeground } from '../../../../device/screen/foreground'
import { useAccount } from '../../../../stores/account'
import { markCompletionTold, useCompletionNews } from '../../../../stores/groups/completions'
import { ROW, useLargeText, usePalette } from '../../../../theme'

function News() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const largeText = useLargeText()
  const { green } = usePalette()
  const news = useCompletionNews()
  const id = news?.challenge.id

  // It has been told only once someone can see it: iOS also starts the screens in the background.
  useFocusEffect(
    useCallback(() => {
      if (!id) return
      if (isInFront()) markCompletionTold(id)
      return onForeground(() => markCompletionTold(id))
    }, [id]),
  )

  if (!news) return null
  const { group, challenge, dismiss } = news
  return (
    <Card flush style={[styles.card, { borderColor: green }]}>
      <View style={styles.row}>
        <Row
          leading={!largeText && <Icon name="checkmark-circle" size={30} />}
          title={t('groups.news.completed', { title: challenge.title })}
          details={[group.name]}
          trailing={false}
          onPress={() => {
            navigation.navigate('GroupDetail', { id: group.id })
            dismiss()
          }}
        />
      </View>
      <IconButton
        icon="close"
        label={t('groups.news.dismiss')}
        onPress={() => {
          guardTaps()
          dismiss()
        }}
      />
    </Card>
  )
}

/** On Home: says once that a challenge was completed together. */
export function CompletionNews() {
  const account = useAccount()
  return account && <News key={account.id} />
}

const styles = StyleSheet.create({
  card: { ...ROW, borderWidth: 1.5 },
  // The margin tucks the row's divider out of sight.
  row: { flex: 1, marginBottom: -1 },
})
