import './src/configureSchemas'
import { registerRootComponent } from 'expo'
import { App } from './src/App'
import { startCrashReports } from './src/device/crashReports'
import { claimPage, isOpenElsewhere } from './src/device/page'
import { registerRecorder } from './src/recording/phoneRecorder'

startCrashReports()

if (!isOpenElsewhere()) {
  claimPage()
  registerRecorder()
}

registerRootComponent(App)
