import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '../../../components/Layout/Card'
import { Row } from '../../../components/Basics/Row'
import { Section } from '../../../components/Layout/Section'
import { usePreferences } from '../../../stores/preferences'
import { GAP } from '../../../theme'
import { FiguresChoice } from './FiguresChoice'
import { describeCues } from './words'

/** Profile's part for cues, the first weeks' thoughts and quiet figures. */
export function RunPreferences() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const settings = usePreferences()
  return (
    <Section title={t('cues.onProfile')}>
      <Card flush>
        <Row
          title={t('cues.title')}
          details={[describeCues(settings)]}
          onPress={() => navigation.navigate('Cues')}
        />
        <Row
          title={t('thoughts.title')}
          details={[t('thoughts.onProfile')]}
          onPress={() => navigation.navigate('Thoughts')}
        />
        <View style={styles.figures}>
          <FiguresChoice />
        </View>
      </Card>
    </Section>
  )
}

const styles = StyleSheet.create({
  figures: { padding: GAP },
})
