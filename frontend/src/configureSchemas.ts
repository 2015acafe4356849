import { config } from 'zod'

// Hermes gains nothing from generated code, and the web build's content policy forbids it.
// This must run before any schema is made.
config({ jitless: true })
