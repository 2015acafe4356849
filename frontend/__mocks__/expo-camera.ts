import { currentPhone, permissionOf, promptFor } from '../testing/phone'

const phone = currentPhone()

export const CameraView = 'CameraView'

export const Camera = {
  async requestCameraPermissionsAsync() {
    promptFor(phone, 'camera')
    return permissionOf(phone, 'camera')
  },
}
