import { CODE_LENGTH } from '@relaxed/core/schemas/account'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'
import { CodeField } from 'react-native-confirmation-code-field'
import { AppText } from '../../../components/Basics/AppText'
import { CENTRED, usePalette } from '../../../theme'

/** Long enough for a pasted sentence, from which the digits are taken. */
const LONGEST_PASTE = 200

const digitsOf = (text: string) =>
  (/\d{6}/.exec(text)?.[0] ?? text.replace(/\D/g, '')).slice(0, CODE_LENGTH)

export function CodeInput({ value, onChange }: { value: string; onChange(code: string): void }) {
  const { t } = useTranslation()
  const { green, outline } = usePalette()
  return (
    <CodeField
      autoFocus
      aria-label={t('signIn.code.label')}
      value={value}
      onChangeText={(text) => onChange(digitsOf(text))}
      cellCount={CODE_LENGTH}
      maxLength={LONGEST_PASTE}
      keyboardType="number-pad"
      textContentType="oneTimeCode"
      autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
      rootStyle={styles.row}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.cell,
            isFocused ? { borderColor: green, borderWidth: 2 } : { borderColor: outline },
          ]}
        >
          <AppText variant="subtitle">{symbol}</AppText>
        </View>
      )}
    />
  )
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  cell: { ...CENTRED, flex: 1, minHeight: 56, borderWidth: 1, borderRadius: 10 },
})
