/** The camera library would load its decoder from another host, so a browser types the code. */
export const QrScanner = () => null
