export async function captureRef(_view, { result, width, height }) {
  const { PixelRatio, Platform } = require('react-native')
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1
  // On iOS a temporary file comes back as a bare path, which the share sheet would refuse.
  if (result !== 'base64') return '/tmp/picture.png'
  return Buffer.from(`PNG ${width * scale}x${height * scale}`).toString('base64')
}
