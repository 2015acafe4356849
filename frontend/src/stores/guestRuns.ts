import type { Day } from '@relaxed/core/calendar'
import { create } from 'zustand'
import { enterAccount } from '../services/account/account'
import { addGuestRuns, eraseGuestData, guestRunDays } from '../services/account/guestData'
import type { Verified } from '../services/api/authService'
import { services } from '../services/phoneServices'
import { useLiveRun } from './run/liveRun'

interface LeftGuestRuns {
  /** Of the runs that are still the guest's though an account is signed in. */
  days: Day[]
  isAsking: boolean
  addFailed: boolean
}

export const useLeftGuestRuns = create<LeftGuestRuns>(() => ({
  days: [],
  isAsking: false,
  addFailed: false,
}))

/** Asks about any such runs, unless that would interrupt one in progress. */
export function offerLeftGuestRuns(addFailed = false) {
  const days = services.device.account.read() ? guestRunDays(services) : []
  const isAsking = days.length > 0 && !useLiveRun.getState().status
  useLeftGuestRuns.setState({ days, isAsking, addFailed })
}

export const setAskingAboutGuestRuns = (isAsking: boolean) =>
  useLeftGuestRuns.setState({ isAsking })

export function settleLeftGuestRuns(keep: boolean) {
  try {
    if (keep) addGuestRuns(services)
    else eraseGuestData(services)
    offerLeftGuestRuns()
  } catch {
    offerLeftGuestRuns(true)
  }
}

export async function completeSignIn(verified: Verified, keepGuestData: boolean) {
  try {
    await enterAccount(services, verified, keepGuestData)
    offerLeftGuestRuns()
  } catch (error) {
    if (!services.device.account.read()) throw error
    // The sign-in screens have gone, so the error is shown over the app.
    offerLeftGuestRuns(true)
  }
}

export const forgetLeftGuestRuns = () =>
  useLeftGuestRuns.setState(useLeftGuestRuns.getInitialState())
