import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { AppText } from '../../../../components/Basics/AppText'
import { ConfirmDialog } from '../../../../components/Messages/ConfirmDialog'
import { ignoreRelease } from '../../../../device/screen/page'
import { finishRun } from '../../../../stores/run/liveRun'
import { RADIUS, usePalette } from '../../../../theme'

const HOLD_MS = 1000
/** A tired thumb wanders. */
const SLIP = 60
// The fill tells how long is left, so it runs even when motion is reduced.
const FILLING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never }

/** A hold finishes the run. A tap, or a screen reader, gets a question that does the same. */
export function HoldToFinish() {
  const { t } = useTranslation()
  const { green, greenSoft, accent } = usePalette()
  const [asking, setAsking] = useState(false)
  const held = useSharedValue(0)
  const fill = useAnimatedStyle(() => ({ width: `${held.get() * 100}%` }))
  const hold = Gesture.LongPress()
    .withTestId('hold-to-finish')
    .runOnJS(true)
    .minDuration(HOLD_MS)
    .maxDistance(SLIP)
    .onBegin(() => held.set(withTiming(1, FILLING)))
    .onStart(() => {
      ignoreRelease()
      finishRun()
    })
    .onFinalize(() => held.set(withTiming(0)))
  return (
    <>
      <GestureDetector gesture={hold}>
        <View collapsable={false} style={[styles.frame, { borderColor: green }]}>
          <Animated.View
            style={[styles.fill, { backgroundColor: greenSoft, borderColor: accent }, fill]}
          />
          <Pressable role="button" onPress={() => setAsking(true)} style={styles.button}>
            <AppText variant="strong" tone="green" centred selectable={false}>
              {t('live.holdToFinish')}
            </AppText>
          </Pressable>
        </View>
      </GestureDetector>
      {asking && (
        <ConfirmDialog
          title={t('live.confirmFinish.title')}
          body={t('live.confirmFinish.body')}
          confirm={t('live.finish')}
          cancel={t('live.confirmFinish.cancel')}
          onConfirm={finishRun}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1.5, borderRadius: RADIUS, overflow: 'hidden' },
  fill: { position: 'absolute', top: 0, bottom: 0, borderBottomWidth: 6 },
  button: { minHeight: 54, justifyContent: 'center', padding: 8 },
})
