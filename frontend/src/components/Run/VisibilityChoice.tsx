import type { Shape } from '@relaxed/core/hiding/shape'
import { visibilitySchema, type Visibility } from '@relaxed/core/schemas/run'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg from 'react-native-svg'
import { fontSize } from '../../device/screen/textScale'
import { useSharingEffect } from '../../stores/groups/sharingEffect'
import { ROW, TOUCH_TARGET, useLargeText, usePalette } from '../../theme'
import { AppText } from '../Basics/AppText'
import { Hint } from '../Basics/Hint'
import { Icon } from '../Basics/Icon'
import { Tappable } from '../Basics/Tappable'
import { ShapeLayer } from '../Route/ShapeLayer'
import { PrivateLine } from './PrivateLine'
import { ShareNewRuns } from './ShareNewRuns'
import { useVisibilityHint } from './useVisibilityHint'

const ICONS = { private: 'lock-closed', groups: 'people' } as const
const PREVIEW = { width: 54, height: 54 }

interface Props {
  startedAt: string
  visibility: Visibility
  /** What others would see of the route. Undefined while the route is not on the phone. */
  shape: Shape | undefined
  onChange(visibility: Visibility): void
}

/** Who can see a run, what that means, and the shape that they would get. */
export function VisibilityChoice({ startedAt, visibility, shape, onChange }: Props) {
  const { t } = useTranslation()
  const { green, greenSoft, card, mapGround } = usePalette()
  const stacked = useLargeText()
  const hint = useVisibilityHint(startedAt, visibility, shape?.length !== 0)
  const effect = useSharingEffect(startedAt)
  const [opened, setOpened] = useState(visibility === 'groups')
  const hasNoGroup = effect !== 'unknown' && !effect.inAnyGroup
  const isSeen = visibility === 'groups' && effect !== 'unknown' && effect.wasMember
  if (hasNoGroup && visibility === 'private' && !opened)
    return <PrivateLine hint={hint} onOpen={() => setOpened(true)} />
  return (
    <View style={styles.choice}>
      <View
        role="radiogroup"
        aria-label={t('run.visibility.label')}
        style={[styles.options, { backgroundColor: greenSoft }, !stacked && styles.row]}
      >
        {visibilitySchema.options.map((option) => {
          const chosen = option === visibility
          const tone = chosen ? 'green' : 'muted'
          const look = chosen && { backgroundColor: card, borderColor: green }
          return (
            <Tappable
              key={option}
              role="radio"
              aria-label={t(`run.visibility.${option}`)}
              aria-checked={chosen}
              onPress={() => onChange(option)}
              style={[styles.option, look, option === 'groups' && styles.longer]}
            >
              <Icon
                name={chosen ? ICONS[option] : `${ICONS[option]}-outline`}
                tone={tone}
                size={18}
              />
              <AppText variant="small" tone={chosen ? 'green' : 'text'} style={styles.label}>
                {t(`run.visibility.${option}`)}
              </AppText>
            </Tappable>
          )
        })}
      </View>
      <View style={styles.effect}>
        {visibility === 'groups' && shape?.length ? (
          <View
            accessible
            role="img"
            aria-label={t('run.visibility.preview')}
            style={[styles.preview, { backgroundColor: mapGround }]}
          >
            <Svg {...PREVIEW}>
              <ShapeLayer shape={shape} size={PREVIEW} padding={8} lineWidth={2.5} />
            </Svg>
          </View>
        ) : null}
        <Hint aria-live="polite" style={styles.hint}>
          {hint}
        </Hint>
      </View>
      {isSeen && <ShareNewRuns />}
    </View>
  )
}

const styles = StyleSheet.create({
  choice: { gap: 6 },
  effect: { ...ROW, gap: 10 },
  preview: { borderRadius: 10 },
  hint: { flex: 1, fontSize: fontSize(13), lineHeight: fontSize(18) },
  options: { borderRadius: 12 },
  row: { flexDirection: 'row' },
  option: {
    ...ROW,
    flexGrow: 1,
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 10,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: 12,
  },
  longer: { flexShrink: 1 },
  label: { flexShrink: 1, fontWeight: '600' },
})
