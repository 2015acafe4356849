import { dayOfRun } from '@relaxed/core/calendar'
import type { Recording } from '@relaxed/core/schemas/run'
import { useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { AppText } from '../../../components/Basics/AppText'
import { Card } from '../../../components/Layout/Card'
import { Notice } from '../../../components/Messages/Notice'
import { Page } from '../../../components/Layout/Page'
import { Chip } from '../../../components/Run/Chip'
import { PICTURE, SharePicture } from '../../../components/Run/SharePicture'
import { useAction } from '../../../components/Basics/useAction'
import { sharePicture } from '../../../device/files'
import { formatDay, formatDistance, formatMinutes } from '../../../locales/format'
import { useProfile } from '../../../stores/profile'
import { shapeForOthers } from '../../../stores/run/summary'
import { fileNameOf } from '../../../stores/savedRun'
import { ROW } from '../../../theme'
import { WithRecording, type RunScreenProps } from './WithRecording'

const EXPORT_SIZE = { width: 3 * PICTURE.width, height: 3 * PICTURE.height }
const EXTRAS = ['distance', 'time', 'day'] as const

function Preview({ run }: { run: Recording }) {
  const { t } = useTranslation()
  const { units } = useProfile()
  const picture = useRef<View>(null)
  // Never remembered: distance and time together give away pace, so each is a choice every time.
  const [added, setAdded] = useState({ distance: false, time: false, day: false })
  const shape = useMemo(() => shapeForOthers(run), [run])
  const share = useAction(
    () => picture.current && sharePicture(fileNameOf(run, 'png'), picture.current, EXPORT_SIZE),
  )
  // Rounded, since an exact distance would tell how far the hidden ends reach.
  const words = {
    day: formatDay(dayOfRun(run), 'long'),
    distance: formatDistance(units, run.distanceM, 1),
    time: formatMinutes(run.activeSeconds),
  }
  const shown = (extras: readonly (typeof EXTRAS)[number][]) =>
    extras.filter((extra) => added[extra]).map((extra) => words[extra])
  const label = [t('run.share.describe'), ...shown(EXTRAS)].join(', ')
  return (
    <Page
      footer={
        <ActionButton
          icon="share-outline"
          label={t('run.share.action')}
          busy={share.busy}
          onPress={share.run}
        />
      }
    >
      <Card flush accessible role="img" aria-label={label}>
        <View ref={picture} collapsable={false} style={styles.picture}>
          <SharePicture
            shape={shape}
            figures={shown(['distance', 'time'])}
            day={shown(['day'])[0]}
          />
        </View>
      </Card>
      <View role="group" aria-label={t('run.share.add')} style={styles.extras}>
        <AppText variant="strong">{t('run.share.add')}</AppText>
        {EXTRAS.map((extra) => (
          <Chip
            key={extra}
            label={t(`run.share.extra.${extra}`)}
            checked={added[extra]}
            onPress={() => setAdded({ ...added, [extra]: !added[extra] })}
          />
        ))}
      </View>
      <Notice
        icon="shield-checkmark-outline"
        text={t(shape.length ? 'run.share.hint' : 'run.share.noRoute')}
      />
      {share.error && <Notice attention text={share.error} />}
    </Page>
  )
}

export function ShareRun({ route }: RunScreenProps) {
  return <WithRecording id={route.params.id}>{(run) => <Preview run={run} />}</WithRecording>
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: PICTURE.width / PICTURE.height },
  extras: { ...ROW, flexWrap: 'wrap', columnGap: 8 },
})
