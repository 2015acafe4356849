import type { Shape } from '@relaxed/core/route/shape'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg from 'react-native-svg'
import { usePalette } from '../../theme'
import { AppText } from '../AppText'
import { ShapeLayer } from './ShapeLayer'

const SIZE = { width: 320, height: 160 }

/** A route as other people see it in a group's feed. */
export function SharedRouteMap({ shape, label }: { shape: Shape; label: string }) {
  const { t } = useTranslation()
  const frame = [styles.frame, { backgroundColor: usePalette().mapGround }]
  if (!shape.length)
    return (
      <View style={frame}>
        <AppText variant="small" tone="muted" centred style={styles.hidden}>
          {t('run.visibility.allHidden')}
        </AppText>
      </View>
    )
  return (
    <View accessible role="img" aria-label={label} style={frame}>
      <Svg width="100%" height={SIZE.height} viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}>
        <ShapeLayer shape={shape} size={SIZE} padding={20} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { borderRadius: 10 },
  hidden: { padding: 16 },
})
