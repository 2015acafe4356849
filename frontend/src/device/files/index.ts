export { withPickedFiles } from './pick'
export { removeSharedFiles, shareFile, sharePicture } from './share'
