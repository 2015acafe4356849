export const FILE_TYPES = {
  gpx: { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
}

export type FillFile = (write: (bytes: Uint8Array) => void) => Promise<void> | void
