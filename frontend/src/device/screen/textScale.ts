import { useWindowDimensions } from 'react-native'

/** The phone enlarges text by itself. */
export const fontSize = (points: number) => points

/** How much the reader has enlarged text, for layouts that must make room. */
export const useTextScale = () => useWindowDimensions().fontScale
