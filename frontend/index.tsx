import './src/configureSchemas'
import { registerRootComponent } from 'expo'
import { App } from './src/App'
import { startCrashReports } from './src/device/crashReports'
import { claimPage, isOpenElsewhere } from './src/device/screen/page'
import { registerRecorder } from './src/recording/phoneRecorder'
import { phoneData } from './src/storage/phoneData'

startCrashReports()

if (!isOpenElsewhere()) {
  claimPage()
  // With its task left undefined, the system also stops any location updates.
  if (!phoneData.needsNewerApp()) registerRecorder()
}

// A process that was started for a fix never renders this, and so never loads the screens.
registerRootComponent(() => <App />)
