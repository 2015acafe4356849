// On iOS a temporary file comes back as a bare path, which the share sheet would refuse.
export const captureRef = async (_view, { result, width, height }) =>
  result === 'base64'
    ? Buffer.from(`PNG ${width}x${height}`).toString('base64')
    : '/tmp/picture.png'
