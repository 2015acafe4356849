import { countProblems } from '@relaxed/core/files/importReport'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/Basics/AppText'
import { badgeWords } from '../../../components/Habits/badgeWords'
import { Card } from '../../../components/Layout/Card'
import { Notice } from '../../../components/Messages/Notice'
import { Row } from '../../../components/Basics/Row'
import { Section } from '../../../components/Layout/Section'
import { useProfile } from '../../../stores/profile'
import type { Imported } from '../../../stores/files'
import { LeftOutRows } from './LeftOutRows'

const COUNTED = ['alreadyHere', 'skippedPoints'] as const

export function ImportReportRows({ report, badges, adding }: Imported) {
  const { t } = useTranslation()
  const { units } = useProfile()
  const { added, stopped, isFull, problems } = report
  const counted = COUNTED.filter((outcome) => report[outcome])
  return (
    <>
      <AppText variant="subtitle" heading={2} aria-live="polite">
        {added ? t('files.report.added', { count: added }) : t('files.report.noneAdded')}
      </AppText>
      {(isFull || stopped) && (
        <Notice
          attention
          text={t(isFull ? 'files.report.storageFull' : 'files.report.cancelled')}
        />
      )}
      {badges.length > 0 && (
        <Notice
          icon="ribbon-outline"
          text={t('files.report.badges', {
            count: badges.length,
            titles: badges.map((code) => badgeWords(code, units).title).join(', '),
          })}
        />
      )}
      {counted.length > 0 && (
        <Card flush>
          {counted.map((outcome) => (
            <Row
              key={outcome}
              title={t(`files.report.${outcome}`, { count: report[outcome] })}
              details={[t(`files.report.why.${outcome}`)]}
            />
          ))}
        </Card>
      )}
      {problems.length > 0 && (
        <Section title={t('files.report.notAdded', { count: countProblems(report) })}>
          <Card flush>
            {problems.map(({ problem, count, names }) => (
              <Row
                key={problem}
                title={t(`files.problem.${problem}`)}
                details={[
                  ...names,
                  count > names.length && t('files.report.more', { count: count - names.length }),
                ]}
              />
            ))}
          </Card>
        </Section>
      )}
      <LeftOutRows
        title={t('files.leftOut.inPart')}
        activities={report.leftOut.filter(({ added }) => added)}
        adding={adding}
      />
      <LeftOutRows
        title={t('files.leftOut.title')}
        activities={report.leftOut.filter(({ added }) => !added)}
        unnamed={report.moreLeftOut}
        adding={adding}
      />
    </>
  )
}
