import type { Shape } from '@relaxed/core/hiding/shape'
import { StyleSheet, View } from 'react-native'
import Svg from 'react-native-svg'
import { CENTRED, usePalette } from '../../theme'
import { Icon } from '../Basics/Icon'
import { ShapeLayer } from './ShapeLayer'

const SIZE = { width: 96, height: 96 }

/**
 * A route as other people see it in a group's feed. One that is wholly hidden, as the shortest are,
 * gets a tile of the same size and no remark.
 */
export function SharedRouteMap({ shape, label }: { shape: Shape; label: string }) {
  const tile = [styles.tile, { backgroundColor: usePalette().mapGround }]
  if (!shape.length)
    return (
      <View style={tile}>
        <Icon name="leaf-outline" size={52} />
      </View>
    )
  return (
    <View accessible role="img" aria-label={label} style={tile}>
      <Svg {...SIZE}>
        <ShapeLayer shape={shape} size={SIZE} padding={12} lineWidth={3} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { ...CENTRED, ...SIZE, borderRadius: 10 },
})
