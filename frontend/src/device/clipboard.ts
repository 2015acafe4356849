import { setStringAsync } from 'expo-clipboard'

/** False if a browser refused. */
export const copyText = (text: string) => setStringAsync(text)
