import type { LeftOut } from '@relaxed/core/files/importReport'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { Card } from '../../../components/Layout/Card'
import { Row } from '../../../components/Basics/Row'
import { Section } from '../../../components/Layout/Section'
import type { Imported } from '../../../stores/files'
import { LeftOutRow } from './LeftOutRow'

const ROWS_AT_ONCE = 25

const isJudged = (reason: LeftOut['reason']) => reason === 'ride' || reason === 'rest'

interface Props extends Pick<Imported, 'adding'> {
  title: string
  activities: LeftOut[]
  /** How many more there were than the report has room to name. */
  unnamed?: number
}

export function LeftOutRows({ title, activities, adding, unnamed = 0 }: Props) {
  const { t } = useTranslation()
  const [shown, setShown] = useState(ROWS_AT_ONCE)
  if (!activities.length) return null
  const isWorking = [...adding.values()].includes('working')
  // Those that the app judged come first, since it may have been wrong.
  const inOrder = [
    ...activities.filter(({ reason }) => isJudged(reason)),
    ...activities.filter(({ reason }) => !isJudged(reason)),
  ]
  const hasMore = inOrder.length > shown
  return (
    <Section title={`${title} (${activities.length + unnamed})`}>
      <Card flush>
        {inOrder.slice(0, shown).map((activity, i) => (
          <LeftOutRow
            key={i}
            activity={activity}
            state={adding.get(activity)}
            disabled={isWorking && adding.get(activity) !== 'working'}
          />
        ))}
        {unnamed > 0 && !hasMore && <Row title={t('files.report.more', { count: unnamed })} />}
      </Card>
      {hasMore && (
        <ActionButton
          kind="quiet"
          label={t('files.leftOut.showMore')}
          onPress={() => setShown(2 * shown)}
        />
      )}
    </Section>
  )
}
