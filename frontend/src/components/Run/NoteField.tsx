import { FEELINGS, hasFeeling, toggleFeeling } from '@relaxed/core/habits/feelings'
import { LIMITS } from '@relaxed/core/limits'
import { noteSchema } from '@relaxed/core/schemas/run'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native'
import { fontSize, useTextScale } from '../../device/screen/textScale'
import { COLUMN, FONT_FAMILY, GAP, usePalette } from '../../theme'
import { FieldError } from '../Form/FieldError'
import { textProblem } from '../Form/fieldRules'
import { Icon } from '../Basics/Icon'
import { Chip } from './Chip'

const LINE_HEIGHT = 22
const PADDING = 12
const LETTER_WIDTH = 8.5
const MOST_LINES = 7

export const noteProblem = (note: string) => textProblem(noteSchema, LIMITS.note, note)

/** A browser's text box does not grow by itself, so its lines are estimated. */
function useHeightFor(text: string) {
  const scale = useTextScale()
  const room = Math.min(useWindowDimensions().width, COLUMN.maxWidth) - 2 * GAP - 56
  const linesOf = ({ length }: string) => Math.ceil((length * LETTER_WIDTH * scale) / room) || 1
  const lines = text.split('\n').reduce((sum, line) => sum + linesOf(line), 0)
  return Math.min(MOST_LINES, lines) * LINE_HEIGHT * scale + 2 * PADDING
}

/** The note, with words for how it felt that go into it in one tap. */
export function NoteField({ note, onChange }: { note: string; onChange(note: string): void }) {
  const { t } = useTranslation()
  const { text, muted, divider, green, danger, card } = usePalette()
  const [focused, setFocused] = useState(false)
  const placeholder = t('run.note.placeholder')
  const height = useHeightFor(note || placeholder)
  const error = noteProblem(note)
  const borderColor = error ? danger : focused ? green : divider
  return (
    <View>
      <View style={[styles.box, { borderColor, backgroundColor: card }]}>
        <View style={styles.icon}>
          <Icon name="pencil-outline" tone="muted" size={18} />
        </View>
        <TextInput
          multiline
          aria-label={t('run.note.label')}
          aria-invalid={Boolean(error)}
          placeholder={placeholder}
          placeholderTextColor={muted}
          value={note}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, { color: text, height }]}
        />
      </View>
      <FieldError error={error} />
      <View role="group" aria-label={t('run.note.feelings')} style={styles.words}>
        {FEELINGS.map((feeling) => {
          const word = t(`run.note.feeling.${feeling}`)
          return (
            <Chip
              key={feeling}
              stretch
              label={word}
              checked={hasFeeling(note, word)}
              onPress={() => onChange(toggleFeeling(note, word))}
            />
          )
        })}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: 12 },
  icon: { position: 'absolute', top: 14, left: 13 },
  input: {
    paddingVertical: PADDING,
    paddingLeft: 40,
    paddingRight: PADDING,
    borderRadius: 12,
    fontFamily: FONT_FAMILY,
    fontSize: fontSize(16),
    lineHeight: fontSize(LINE_HEIGHT),
    textAlignVertical: 'top',
  },
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: 2 },
})
