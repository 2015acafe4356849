import { Platform, useColorScheme, useWindowDimensions } from 'react-native'
import { useTextScale } from './device/screen/textScale'

export const LIGHT = {
  ground: '#f9f9f9',
  card: '#ffffff',
  text: '#1c211c',
  muted: '#666666',
  divider: '#e2e5e2',
  outline: '#858b85',
  green: '#008000',
  onGreen: '#ffffff',
  greenSoft: '#edf6ed',
  header: '#008000',
  onHeader: '#ffffff',
  accent: '#FFA500',
  onAccent: '#1c211c',
  accentSoft: '#fff4de',
  danger: '#b3261e',
  mapGround: '#eef4ec',
  mapGrid: '#dbe6d8',
  sky: '#fff4de',
  farHill: '#c5e3bd',
  nearHill: '#8cc883',
  tree: '#2f7d33',
  path: '#fffaf0',
  daySky: '#e1f1f7',
  eveningSky: '#ffe0c7',
  nightSky: '#cbd1f0',
  cloud: '#ffffff',
  moon: '#fffdf4',
  water: '#a9d8e6',
  wood: '#9a6a43',
  roof: '#d9663d',
  paper: '#fffaf0',
  paperShade: '#ecdfc6',
  ink: '#24402f',
  trousers: '#24402f',
  hair: '#7d4528',
  paleSkin: '#eab68f',
  deepSkin: '#96603c',
  scrim: 'rgba(0, 0, 0, 0.45)',
  qrInk: '#000000',
  qrPaper: '#ffffff',
  shadow: '0px 2px 10px rgba(20, 40, 20, 0.09)',
}

export type Palette = typeof LIGHT

export const DARK: Palette = {
  ...LIGHT,
  ground: '#121212',
  card: '#1e201e',
  text: '#f1f3f1',
  muted: '#b0b5b0',
  divider: '#333733',
  green: '#4CAF50',
  onGreen: '#0b170c',
  greenSoft: '#1a2a1b',
  header: '#1b5e20',
  accentSoft: '#33280f',
  danger: '#ffb4ab',
  mapGround: '#182019',
  mapGrid: '#253026',
  sky: '#26302c',
  farHill: '#2b4a30',
  nearHill: '#38663c',
  tree: '#6dbd71',
  path: '#8fa98a',
  daySky: '#1f333b',
  eveningSky: '#3d2b27',
  nightSky: '#1c2138',
  cloud: '#55666a',
  moon: '#f3eccf',
  water: '#35687a',
  wood: '#b0825a',
  paper: '#e4e0d0',
  paperShade: '#bdb7a0',
  trousers: '#101d15',
  scrim: 'rgba(0, 0, 0, 0.75)',
  shadow: '0px 2px 10px rgba(0, 0, 0, 0.4)',
}

export const usePalette = () => (useColorScheme() === 'dark' ? DARK : LIGHT)

/** From here on, things that sit side by side are stacked instead. */
export const useLargeText = () => useTextScale() > 1.3

/** The screen is narrow for its text, so what is only decoration makes way. */
export const useNarrow = () => useWindowDimensions().width / useTextScale() < 360

export const RADIUS = 14
export const GAP = 16
export const TOUCH_TARGET = 48
export const ROW = { flexDirection: 'row', alignItems: 'center' } as const
export const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const
export const circle = (size: number) => ({
  ...CENTRED,
  width: size,
  height: size,
  borderRadius: size / 2,
})
/** For an SVG stroke. */
export const ROUND_LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const
/** On a tablet or in a browser, content keeps to a phone-like column. */
export const COLUMN = { width: '100%', maxWidth: 560, alignSelf: 'center' } as const

/** What plain text gets in a browser, for SVG, inputs and the navigator, which would differ. */
export const FONT_FAMILY = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
})
