import type { NamedSource } from '@relaxed/core/files/bytes/byteSource'

export const FILE_TYPES = {
  gpx: { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
}

export interface PickedFiles {
  files: NamedSource[]
  /** Removes the phone's copies. Nothing may be read afterwards. */
  release(): void
}

export type FillFile = (write: (bytes: Uint8Array) => void) => Promise<void> | void
