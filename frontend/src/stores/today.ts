import { dayIn, hourIn } from '@relaxed/core/calendar'
import { create } from 'zustand'
import { deviceTimeZone } from '../device/locale'

function readCalendar() {
  const timeZone = deviceTimeZone()
  return { today: dayIn(Date.now(), timeZone), hour: hourIn(Date.now(), timeZone) }
}

export const useCalendar = create(readCalendar)

export const useToday = () => useCalendar(({ today }) => today)

export function refreshCalendar() {
  useCalendar.setState(readCalendar())
  return useCalendar.getState().today
}
