import { useIsFocused } from '@react-navigation/native'
import { Children, createElement, useImperativeHandle, useState } from 'react'
import { currentPhone } from '../testing/phone'

const phone = currentPhone()

export const Marker = 'Marker'
export const Polyline = 'Polyline'

/**
 * Follows MapView.java as React changes the children: a removal goes by position, and an insertion
 * overwrites the list's entry at its position without shifting the rest. The map loses track of
 * the overwritten feature, which counts here as lost.
 */
function applyOnAndroid(map, keys) {
  const remove = (position) => map.drawn.delete(map.features.splice(position, 1)[0])
  for (let position = map.keys.length - 1; position >= 0; position--)
    if (!keys.includes(map.keys[position])) remove(position)
  keys.forEach((key, position) => {
    if (map.keys.includes(key)) return
    map.drawn.delete(map.features[position])
    map.features[position] = key
    map.drawn.add(key)
  })
  map.keys = keys
}

/** AIRMapPolyline.m takes a line off the map and adds it again whenever it changes. */
function countRedraws(map, children) {
  for (const { key, type, props } of children) {
    if (type !== Polyline) continue
    const [before, now] = [map.lines.get(key), JSON.stringify(props)]
    if (before && before !== now) map.redraws++
    map.lines.set(key, now)
  }
}

/**
 * Android detaches a covered screen. On its return the map adds each line that it had then, from
 * the options of that line's first add (MapView.java, MapPolyline.java).
 */
function afterCovering(map, children, isCovered) {
  if (isCovered) map.wasCovered = true
  if (map.wasCovered) return [...map.firstAdded.values()]
  map.firstAdded = new Map(
    children.map((child) => [
      child.key,
      (child.type === Polyline && map.firstAdded.get(child.key)) || child,
    ]),
  )
  return children
}

const newMap = () => ({
  firstAdded: new Map(),
  keys: [],
  features: [],
  drawn: new Set(),
  lines: new Map(),
  redraws: 0,
  moves: [],
})

/** Tests read the native side's state from the `native` prop. */
export default function MapView({ ref, children, ...props }) {
  if (phone.os === 'android' && !phone.settings.hasAndroidMapsKey)
    throw new Error('API key not found')
  const [map] = useState(newMap)
  useImperativeHandle(ref, () => ({ animateToRegion: (region) => map.moves.push(region) }))
  const all = Children.toArray(children)
  applyOnAndroid(
    map,
    all.map(({ key }) => key),
  )
  countRedraws(map, all)
  const isCovered = !useIsFocused()
  const drawn = all.filter(({ key }) => map.drawn.has(key))
  const shown = phone.os === 'ios' ? all : afterCovering(map, drawn, isCovered)
  return createElement('MapView', { ...props, native: map }, shown)
}
