import { LIMITS } from '@relaxed/core/limits'
import { noteSchema, visibilitySchema, type Visibility } from '@relaxed/core/schemas/run'
import type { TrackPoint } from '@relaxed/core/track'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useAccount } from '../../stores/session'
import { shapeForOthers } from '../../stores/summary'
import { AppText } from '../AppText'
import { Card } from '../Card'
import { Choice } from '../Form/Choice'
import { Field } from '../Form/Field'
import { textProblem } from '../Form/fieldRules'
import { SharedRouteMap } from '../Route/SharedRouteMap'

export interface Choices {
  note: string
  visibility: Visibility
}

interface Props {
  choices: Choices
  points: TrackPoint[] | undefined
  onChange(changes: Partial<Choices>): void
}

export const noteProblem = (note: string) => textProblem(noteSchema, LIMITS.note, note)

/** The note and who sees the run, with a picture of what sharing shows. */
export function RunChoices({ choices: { note, visibility }, points, onChange }: Props) {
  const { t } = useTranslation()
  const isGuest = !useAccount()
  const shared = visibility === 'groups'
  const shape = useMemo(() => shared && points && shapeForOthers({ points }), [shared, points])
  return (
    <Card>
      <Field
        multiline
        label={t('run.note.label')}
        placeholder={t('run.note.placeholder')}
        value={note}
        error={noteProblem(note)}
        onChangeText={(text) => onChange({ note: text })}
      />
      <Choice
        label={t('run.visibility.label')}
        options={visibilitySchema.options}
        labelOf={(option) => t(`run.visibility.${option}`)}
        value={visibility}
        onChange={(option) => onChange({ visibility: option })}
      />
      <AppText variant="small" tone="muted">
        {t(`run.visibility.${visibility}Hint`)} {shared && isGuest && t('run.visibility.guestHint')}
      </AppText>
      {shape && <SharedRouteMap shape={shape} label={t('run.visibility.preview')} />}
    </Card>
  )
}
