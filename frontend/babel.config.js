const { relative } = require('node:path')

const NOT_THE_APP = /node_modules|__mocks__|testing|\.test\./
/** Library files that import much, all of it free of side effects, of which a launch needs little. */
const WIDE_LIBRARY_FILES = [
  /@rneui.(base|themed).dist/,
  // React Native is written for it, as its own Metro settings load every import on demand.
  /node_modules.react-native.(Libraries|src)/,
  /react-native-screens.src.index\.tsx$/,
  /node_modules.zod.v4/,
  /@react-navigation.[\w-]+.lib.module/,
  /react-native-svg.src.(ReactNativeSVG|elements|fabric.index)\.ts$/,
  /expo-sensors.build.index\.js$/,
  // Its one side effect is to register for remote push, which the app has none of.
  /expo-notifications.build.index\.js$/,
  /react-i18next.dist.es.index\.js$/,
  // By way of these it would load all of Reanimated.
  /react-native-gesture-handler.src.(index|handlers.gestures.eventReceiver)\.ts$/,
]

/** @param {string} [file] */
const loadsOnDemand = (file = '') =>
  !NOT_THE_APP.test(relative(__dirname, file)) || WIDE_LIBRARY_FILES.some((wide) => wide.test(file))

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // An import is loaded at its first use, so a launch pays only for what it shows.
      // Other libraries keep their own order of loading, which their side effects may rely on.
      test: loadsOnDemand,
      presets: [
        ['babel-preset-expo', { disableImportExportTransform: false, lazyImports: () => true }],
      ],
    },
  ],
}
