import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Card } from '../../../components/Card'
import { IconButton } from '../../../components/IconButton'
import { updateOnboarding, useOnboarding } from '../../../stores/profile'

export function FirstRunCard() {
  const { t } = useTranslation()
  const point = useOnboarding().startingPoint ?? 'new'
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <AppText variant="strong" heading={2} style={styles.title}>
          {t(`home.firstRun.title.${point}`)}
        </AppText>
        <IconButton
          icon="close"
          label={t('home.firstRun.dismiss')}
          onPress={() => updateOnboarding({ firstRunCardDismissed: true })}
        />
      </View>
      <AppText>
        {[t(`home.firstRun.intro.${point}`), t('home.firstRun.talk'), t('home.firstRun.rest')].join(
          ' ',
        )}
      </AppText>
      <AppText variant="small" tone="muted">
        {t('home.firstRun.safety')}
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: 4 },
  top: { flexDirection: 'row', alignItems: 'center', marginRight: -12, marginBottom: -6 },
  title: { flex: 1 },
})
