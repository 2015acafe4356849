export { exportRun, fileNameOf } from './files/exportRun'
export const importPickedFile = async () => null
