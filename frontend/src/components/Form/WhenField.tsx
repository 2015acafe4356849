import { StyleSheet, View } from 'react-native'
import { AppText } from '../Basics/AppText'
import { FieldError } from './FieldError'
import { WhenPicker, type WhenPickerProps } from './WhenPicker'

export function WhenField({ error, ...picker }: WhenPickerProps & { error?: string }) {
  return (
    <View style={styles.field}>
      <AppText variant="strong">{picker.label}</AppText>
      <WhenPicker {...picker} />
      <FieldError error={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
})
