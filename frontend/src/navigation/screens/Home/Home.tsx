import { badgeProgress } from '@relaxed/core/habits/badges'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { AppText } from '../../../components/Basics/AppText'
import { Page } from '../../../components/Layout/Page'
import { RestoreNotice } from '../../../components/Account/RestoreNotice'
import { useTextScale } from '../../../device/screen/textScale'
import { usePhase } from '../../../stores/run/liveRun'
import { useRunIndex } from '../../../stores/runs'
import { useIsRestoring } from '../../../stores/sync'
import { useThought } from '../../../stores/thoughts'
import { useToday } from '../../../stores/today'
import { useLargeText } from '../../../theme'
import { CueLine } from '../Cues/CueLine'
import { CompletionNews } from '../Groups/Challenges/CompletionNews'
import { ThoughtCard } from '../Thoughts/ThoughtCard'
import { YourMapCard } from '../YourMap/YourMapCard'
import { SampleRunButton } from './SampleRunButton'
import { StartCard } from './StartCard'
import { ThisWeek } from './ThisWeek'
import { TodayCard } from './TodayCard'

export function Home() {
  const { t } = useTranslation()
  const today = useToday()
  const runs = useRunIndex()
  const progress = useMemo(() => badgeProgress(runs, today), [runs, today])
  const thought = useThought()
  const phase = usePhase()
  const largeText = useLargeText()
  const height = useWindowDimensions().height / useTextScale()
  const roomy = height > 640
  // Until a new phone has the account's runs, any count would be false.
  const isRestoring = useIsRestoring()
  const isIdle = !phase && !isRestoring
  const isFirst = isIdle && !runs.length
  // With no run this week or last, the week has only zeros to show, so it goes last.
  const isBack = isIdle && runs.length > 0 && progress.weekStreak === 0
  const week = isRestoring ? <RestoreNotice /> : <ThisWeek {...progress} />
  // When easing in, it comes before all that could push its safety line out of view.
  const thoughtCard = thought && isIdle && <ThoughtCard {...thought} />
  const hasPicture = isFirst && thought ? height > 760 : roomy
  return (
    <Page
      footer={
        <View>
          {!largeText && <CueLine />}
          <StartCard roomy={roomy} isFirst={isFirst} />
        </View>
      }
    >
      {!phase && <CompletionNews />}
      {isBack && (
        <View>
          <AppText variant="subtitle" heading={2}>
            {t('home.welcomeBack')}
          </AppText>
          <AppText tone="muted">{t('home.stillYours', { count: runs.length })}</AppText>
        </View>
      )}
      {isBack && <YourMapCard />}
      {isBack && thoughtCard}
      <TodayCard roomy={hasPicture} />
      {isFirst && !roomy && (
        <AppText variant="strong" centred>
          {t('home.empty')}
        </AppText>
      )}
      {isFirst && thoughtCard}
      {!isBack && week}
      {!isFirst && !isBack && thoughtCard}
      {isBack ? week : <YourMapCard />}
      <SampleRunButton />
      {largeText && <CueLine />}
    </Page>
  )
}
