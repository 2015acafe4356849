import { useQuery } from '@tanstack/react-query'
import { createSampleRun } from '../recording/sampleRun'
import * as aboutService from '../services/api/aboutService'
import { isLocalServer } from '../services/api/authService'
import { services } from '../services/phoneServices'
import { queryClient } from './groups/groupsCache'
import { forPhone } from './owner'

export const useOperator = () =>
  useQuery({ queryKey: ['about'], queryFn: () => aboutService.getAbout(services) }, queryClient)
export const privacyUrl = forPhone(aboutService.privacyUrl)

/** Only in the web build, and only against a server in local mode. */
export const offersSampleRun = async () => createSampleRun !== null && isLocalServer(services)
