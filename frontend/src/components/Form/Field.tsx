import { Input } from '@rneui/themed'
import { useState } from 'react'
import { StyleSheet, View, type TextInputProps } from 'react-native'
import { fontSize } from '../../device/screen/textScale'
import { TOUCH_TARGET, usePalette } from '../../theme'
import { AppText } from '../Basics/AppText'
import { Hint } from '../Basics/Hint'
import { FieldError } from './FieldError'

interface Props extends TextInputProps {
  label: string
  hint?: string
  error?: string
}

export function Field({ label, hint, error, ...input }: Props) {
  const { text, muted, outline, green, danger } = usePalette()
  const [focused, setFocused] = useState(false)
  return (
    <View style={styles.field}>
      <AppText variant="strong">{label}</AppText>
      <Input
        {...input}
        aria-label={label}
        aria-invalid={Boolean(error)}
        renderErrorMessage={false}
        placeholderTextColor={muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        containerStyle={styles.container}
        inputContainerStyle={[
          styles.box,
          { borderColor: error ? danger : focused ? green : outline },
        ]}
        inputStyle={[styles.input, input.multiline && styles.multiline, { color: text }]}
      />
      <FieldError error={error} />
      {hint && !error && <Hint>{hint}</Hint>}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  container: { paddingHorizontal: 0 },
  box: { borderWidth: 1, borderRadius: 10 },
  input: {
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    paddingHorizontal: 12,
    borderRadius: 10,
    fontSize: fontSize(17),
  },
  multiline: { minHeight: 80, paddingVertical: 12, textAlignVertical: 'top' },
})
