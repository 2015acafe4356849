export { pickFiles } from './pick'
export { removeSharedFiles, shareFile, sharePicture } from './share'
