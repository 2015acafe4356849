import { StyleSheet, View } from 'react-native'

import { TOUCH_TARGET, useLargeText, usePalette } from '../../theme'
import { AppText } from '../Basics/AppText'
import { Hint } from '../Basics/Hint'
import { Tappable } from '../Basics/Tappable'

interface Props<T extends string | number> {
  label: string
  options: readonly T[]
  labelOf(option: T): string
  value: NoInfer<T>
  /** What the choice means, under it. */
  hint?: string
  onChange(value: NoInfer<T>): void
}

/** One of a few options, side by side unless the text is large. */
export function Choice<T extends string | number>({
  label,
  options,
  labelOf,
  value,
  hint,
  onChange,
}: Props<T>) {
  const { green, outline } = usePalette()
  const sideBySide = !useLargeText()
  return (
    <View style={styles.choice}>
      <AppText variant="strong">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={[styles.options, sideBySide && styles.row]}>
        {options.map((option) => {
          const chosen = option === value
          const look = chosen
            ? { backgroundColor: green, borderColor: green }
            : { borderColor: outline }
          return (
            <Tappable
              key={option}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option)}
              style={[styles.option, look]}
            >
              <AppText variant="strong" tone={chosen ? 'onGreen' : 'text'} centred>
                {labelOf(option)}
              </AppText>
            </Tappable>
          )
        })}
      </View>
      {hint && <Hint>{hint}</Hint>}
    </View>
  )
}

const styles = StyleSheet.create({
  choice: { gap: 6 },
  options: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    padding: 10,
    borderWidth: 1,
    borderRadius: 10,
  },
})
