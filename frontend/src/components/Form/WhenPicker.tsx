import DateTimePicker from '@react-native-community/datetimepicker'
import moment from 'moment'
import { useState } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { formatDay, formatTimeOfDay } from '../../locales/format'
import { ActionButton } from '../Basics/ActionButton'

export interface WhenPickerProps {
  label: string
  mode: 'date' | 'time'
  /** YYYY-MM-DD or HH:mm. */
  value: string
  onChange(value: string): void
}

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' }

/** The system's own picker: inline on iOS, and a dialog behind a button on Android. */
export function WhenPicker({ label, mode, value, onChange }: WhenPickerProps) {
  const [open, setOpen] = useState(false)
  const shown = mode === 'date' ? formatDay(value, 'dated') : formatTimeOfDay(value)
  const inline = Platform.OS === 'ios'
  return (
    <>
      {!inline && (
        <ActionButton
          kind="second"
          label={shown}
          spokenLabel={`${label}: ${shown}`}
          onPress={() => setOpen(true)}
        />
      )}
      {(inline || open) && (
        <DateTimePicker
          mode={mode}
          // In UTC on both sides, since Hermes may hold another zone than the system's picker.
          timeZoneName="UTC"
          value={moment.utc(value, FORMATS[mode]).toDate()}
          accessibilityLabel={label}
          style={styles.picker}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, date) => {
            setOpen(false)
            onChange(moment.utc(date).format(FORMATS[mode]))
          }}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'flex-start' },
})
