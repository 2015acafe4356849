import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Platform, StyleSheet, View } from 'react-native'
import { AccountNotice } from '../../../components/Account/AccountNotice'
import { AppText } from '../../../components/Basics/AppText'
import { Hint } from '../../../components/Basics/Hint'
import { IconButton } from '../../../components/Basics/IconButton'
import { Page } from '../../../components/Layout/Page'
import { ROW, TOUCH_TARGET, usePalette } from '../../../theme'

const STEPS = [1, 2, 3, 4]

interface Props {
  /** Left out when this is the only step. */
  step?: number
  title: string
  body?: string
  onBack?(): void
  footer?: ReactNode
  children: ReactNode
}

export function StepFrame({ step, title, body, onBack, footer, children }: Props) {
  const { t } = useTranslation()
  const { green, divider } = usePalette()

  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => (onBack(), true))
    return () => subscription.remove()
  }, [onBack])

  return (
    <Page bare footer={footer}>
      {step && (
        <View style={styles.top}>
          {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
          <View style={styles.progress}>
            <Hint>{t('onboarding.progress', { step, steps: STEPS.length })}</Hint>
            <View style={styles.bars}>
              {STEPS.map((each) => (
                <View
                  key={each}
                  style={[styles.bar, { backgroundColor: each <= step ? green : divider }]}
                />
              ))}
            </View>
          </View>
        </View>
      )}
      <View style={styles.words}>
        <AppText variant="title" heading={1}>
          {title}
        </AppText>
        {body && <AppText tone="muted">{body}</AppText>}
      </View>
      <AccountNotice />
      {children}
    </Page>
  )
}

const styles = StyleSheet.create({
  top: { ...ROW, gap: 8, minHeight: TOUCH_TARGET },
  progress: { flex: 1, gap: 4 },
  bars: { flexDirection: 'row', gap: 6 },
  bar: { flex: 1, height: 5, borderRadius: 3 },
  words: { gap: 8 },
})
