import Constants from 'expo-constants'
import { z } from 'zod'

const settingsSchema = z.object({
  apiUrl: z.string().optional(),
  sentryDsn: z.string().optional(),
  hasAndroidMapsKey: z.boolean().optional(),
})

/** What app.config.ts put in this build. */
export const buildSettings = () => settingsSchema.parse(Constants.expoConfig?.extra ?? {})
