import { dayOfRun } from '@relaxed/core/calendar'
import type { Recording } from '@relaxed/core/schemas/run'
import { useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { Card } from '../../../components/Card'
import { Notice } from '../../../components/Notice'
import { Page } from '../../../components/Page'
import { PICTURE, SharePicture } from '../../../components/Run/SharePicture'
import { useAction } from '../../../components/useAction'
import { sharePicture } from '../../../device/files'
import { formatDay, formatDistance, formatMinutes } from '../../../locales/format'
import { fileNameOf } from '../../../services/gpxFiles'
import { useProfile } from '../../../stores/profile'
import { shapeForOthers } from '../../../stores/summary'
import { WithRecording, type RunScreenProps } from './WithRecording'

const EXPORT_SIZE = { width: 3 * PICTURE.width, height: 3 * PICTURE.height }

function Preview({ run }: { run: Recording }) {
  const { t } = useTranslation()
  const { units } = useProfile()
  const picture = useRef<View>(null)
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
      <Card flush accessible role="img" aria-label={t('run.share.describe', words)}>
        <View ref={picture} collapsable={false} style={styles.picture}>
          <SharePicture shape={shape} {...words} />
        </View>
      </Card>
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
})
