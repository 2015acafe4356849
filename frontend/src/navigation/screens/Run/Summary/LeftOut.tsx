import { isLongEnough } from '@relaxed/core/track/figures'
import type { FinishedRun, OfferedPart } from '@relaxed/core/recording/finishedRun'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../../../components/Basics/ActionButton'
import { AppText } from '../../../../components/Basics/AppText'
import { Card } from '../../../../components/Layout/Card'
import { useAction } from '../../../../components/Basics/useAction'
import { formatInstant, formatMinutes } from '../../../../locales/format'
import { setCounted } from '../../../../stores/run/summary'
import { ROW } from '../../../../theme'

const lengthOf = (parts: readonly OfferedPart[]) =>
  formatMinutes(
    Math.max(
      60,
      parts.reduce((sum, { seconds }) => sum + seconds, 0),
    ),
  )

/** Several that end the run are one forgotten Finish, such as the bus and then the sofa. */
const isForgottenFinish = (parts: readonly OfferedPart[]) =>
  parts.every(({ endsRun, counted }) => endsRun && counted === parts[0]?.counted)

interface CountToggleProps {
  parts: readonly OfferedPart[]
  text: string
  label: string
}

/** One tap counts the parts, and the next leaves them out again. */
function CountToggle({ parts, text, label }: CountToggleProps) {
  const toggle = useAction(() => setCounted(parts, !parts.every(({ counted }) => counted)))
  return (
    <View style={styles.choice}>
      <AppText variant="small" aria-live="polite" style={styles.text}>
        {toggle.error ?? text}
      </AppText>
      <ActionButton kind="quiet" label={label} onPress={toggle.run} />
    </View>
  )
}

/** The one line beside Save that says what the review left out. */
export function LeftOutLine({ run }: { run: FinishedRun }) {
  const { t } = useTranslation()
  const { leftOut: parts } = run
  const count = parts.filter(({ counted }) => !counted).length
  if (!parts.length) return null
  const kind = parts.some((part) => part.kind === 'ride') ? 'ride' : 'rest'
  const time = lengthOf(parts)
  if (isForgottenFinish(parts))
    return (
      <CountToggle
        parts={parts}
        text={
          count
            ? t(`leftOut.endedBefore.${run.wentSilent && kind === 'rest' ? 'silence' : kind}`, {
                time,
              })
            : t('leftOut.keptWhole')
        }
        label={t(count ? 'leftOut.keepWhole' : 'leftOut.endEarly')}
      />
    )
  const isOne = parts.length === 1
  const said = isOne
    ? t(`leftOut.${count ? 'left' : 'counted'}.${kind}`, { time })
    : count
      ? t('leftOut.several', { count })
      : t('leftOut.allCounted')
  return (
    <CountToggle
      parts={parts}
      text={isLongEnough(run) ? said : `${said} ${t('leftOut.countToSave')}`}
      label={t(`leftOut.${count ? 'count' : 'leave'}${isOne ? 'It' : 'All'}`)}
    />
  )
}

/** Each ride and rest on its own, when the line beside Save speaks of several. */
export function LeftOutParts({ run: { leftOut, timeZone } }: { run: FinishedRun }) {
  const { t } = useTranslation()
  if (leftOut.length < 2) return null
  return (
    <Card>
      {leftOut.map((part) => (
        <CountToggle
          key={part.from}
          parts={[part]}
          text={`${formatInstant(part.from, timeZone, 'time')} · ${t(`leftOut.${part.counted ? 'counted' : 'left'}.${part.kind}`, { time: lengthOf([part]) })}`}
          label={t(part.counted ? 'leftOut.leaveIt' : 'leftOut.countIt')}
        />
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  choice: { ...ROW, flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 8 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
})
