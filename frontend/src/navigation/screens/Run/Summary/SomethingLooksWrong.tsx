import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ActionButton } from '../../../../components/Basics/ActionButton'
import { AppText } from '../../../../components/Basics/AppText'
import { Hint } from '../../../../components/Basics/Hint'
import { Tappable } from '../../../../components/Basics/Tappable'
import { ConfirmDialog } from '../../../../components/Messages/ConfirmDialog'
import { Choice } from '../../../../components/Form/Choice'
import { Sheet } from '../../../../components/Messages/Sheet'
import { useIsSample } from '../../../../stores/run/liveRun'
import { hasRecordingDetails, shareRecordingDetails } from '../../../../stores/run/recordingDetails'
import { TOUCH_TARGET } from '../../../../theme'

const PLACES = ['moved', 'real'] as const

function SaveDetails({ onClose }: { onClose(): void }) {
  const { t } = useTranslation()
  const [place, setPlace] = useState<(typeof PLACES)[number]>('moved')
  return (
    <ConfirmDialog
      title={t('details.title')}
      body={t('details.body')}
      confirm={t('details.save')}
      onConfirm={() => shareRecordingDetails({ disguised: place === 'moved' })}
      onClose={onClose}
    >
      <Choice
        label={t('details.place.label')}
        options={PLACES}
        labelOf={(option) => t(`details.place.${option}`)}
        value={place}
        onChange={setPlace}
      />
      <Hint>{t(`details.explain.${place}`)}</Hint>
    </ConfirmDialog>
  )
}

function NoDetails({ onClose }: { onClose(): void }) {
  const { t } = useTranslation()
  return (
    <Sheet title={t('details.title')} onClose={onClose}>
      <AppText centred>{t('details.notKept')}</AppText>
      <ActionButton kind="second" label={t('common.done')} onPress={onClose} />
    </Sheet>
  )
}

/** A quiet way from a finished run to the file that shows how it was recorded. */
export function SomethingLooksWrong() {
  const { t } = useTranslation()
  const [isOpen, setOpen] = useState(false)
  if (useIsSample()) return null
  const Dialog = isOpen && (hasRecordingDetails() ? SaveDetails : NoDetails)
  return (
    <>
      <Tappable onPress={() => setOpen(true)} style={styles.link}>
        <Hint centred style={styles.words}>
          {t('details.open')}
        </Hint>
      </Tappable>
      {Dialog && <Dialog onClose={() => setOpen(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, alignSelf: 'center', justifyContent: 'center' },
  words: { textDecorationLine: 'underline' },
})
