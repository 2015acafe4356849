import { titled } from '../../screenOptions'
import { ImportRuns } from './ImportRuns'

export const fileScreens = {
  ImportRuns: { screen: ImportRuns, options: titled('files.import'), linking: 'import' },
}
