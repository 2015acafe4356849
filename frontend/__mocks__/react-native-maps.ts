import { createElement } from 'react'
import { currentPhone } from '../testing/phone'

const phone = currentPhone()

export const Marker = 'Marker'
export const Polyline = 'Polyline'

export default function MapView(props) {
  if (phone.os === 'android' && !phone.settings.hasAndroidMapsKey)
    throw new Error('API key not found')
  return createElement('MapView', props)
}
