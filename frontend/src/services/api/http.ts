import { create } from 'axios'

const TIMEOUT_MS = 20_000

export const http = create({ timeout: TIMEOUT_MS })
