export { copyAsync } from '../expo-file-system'
