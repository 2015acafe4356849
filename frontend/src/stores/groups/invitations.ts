import { isInviteLink, looksLikeInviteCode, readInviteCode } from '@relaxed/core/groups/inviteCode'
import { useQuery } from '@tanstack/react-query'
import * as Linking from 'expo-linking'
import { create } from 'zustand'
import { failedWith } from '../../services/api/client'
import { previewInvite } from '../../services/api/groupService'
import { services } from '../../services/phoneServices'
import { useAccount } from '../account'
import { useStoredValue } from '../useStoredValue'
import { queryClient } from './groupsCache'

const STORED = { pending: services.device.pendingInvite, kept: services.device.keptInvite }
type Slot = keyof typeof STORED

/** Stands in for the stored codes while the phone is too full to write them. */
const useUnstored = create<Partial<Record<Slot, string | null>>>(() => ({}))

function useCode(slot: Slot) {
  const [stored, unstored] = [useStoredValue(STORED[slot]), useUnstored()[slot]]
  return unstored === undefined ? stored : unstored
}

function setCode(slot: Slot, code: string | null) {
  try {
    if (STORED[slot].read() !== code) STORED[slot].write(code)
    useUnstored.setState({ [slot]: undefined })
  } catch {
    useUnstored.setState({ [slot]: code })
  }
}

/** The code of the invitation that is waiting, if any. */
export function useInvitation() {
  const [pending, kept] = [useCode('pending'), useCode('kept')]
  return pending ?? kept
}

/** The code that the app should open by itself. One that a guest backed out of waits for sign-in. */
export function useInvitationToOpen() {
  const [pending, kept, account] = [useCode('pending'), useCode('kept'), useAccount()]
  return pending ?? (account && kept)
}

/** Stops the app opening it. With null, the invitation is forgotten. */
export function keepInvitation(code: string | null) {
  setCode('kept', code)
  setCode('pending', null)
}

/** The name of the group that a code leads to, or why it leads to none. It needs no account. */
export function useInvitePreview(code: string) {
  const isComplete = looksLikeInviteCode(code)
  const { data, error, isFetching } = useQuery(
    {
      queryKey: ['invite', code],
      queryFn: () => previewInvite(services, code),
      enabled: isComplete,
      gcTime: 0,
    },
    queryClient,
  )
  const isOld = failedWith(error, 'invite_not_recognised')
  const problem = isOld ? ('old' as const) : !isComplete && ('incomplete' as const)
  return { name: isOld ? undefined : data?.name, problem, error, isFetching }
}

function noteInvite(url: string | null) {
  if (url && isInviteLink(url)) setCode('pending', readInviteCode(url))
  // Android would give it again to the screens that open after a swipe-away.
  Linking.clearInitialURL()
}

/** Listens for invite links. Gives the way to stop. */
export function connectInvitations() {
  const links = Linking.addEventListener('url', ({ url }) => noteInvite(url))
  noteInvite(Linking.getLinkingURL())
  return () => links.remove()
}
