// React Native sizes text in pixels, which a browser's own font size would not reach.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16

export const fontSize = (points: number) => points * scale

export const useTextScale = () => scale
