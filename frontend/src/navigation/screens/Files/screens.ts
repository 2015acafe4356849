import { screenAt, titled } from '../../screenOptions'
import { ImportRuns } from './ImportRuns'

export const fileScreens = {
  ImportRuns: screenAt('import', () => ImportRuns, titled('files.import')),
}
