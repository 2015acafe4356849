import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { dirname, join } from 'node:path'

const source = (library, path) =>
  readFileSync(join(dirname(require.resolve(`${library}/package.json`)), path), 'utf8')

test('on iOS a task event is finished on the main queue, where it began', () => {
  expect(source('expo-task-manager', 'ios/TaskManagerModule.swift')).toMatch(
    /didFinishWithResponse: response\)\s*\}\.runOnQueue\(\.main\)/,
  )
})

test('on Android the task service holds a context that lasts as long as the process', () => {
  expect(
    source('expo-task-manager', 'android/src/main/java/expo/modules/taskManager/TaskService.java'),
  ).toContain('mContextRef = new WeakReference<>(context.getApplicationContext())')
})

test('on Android the voice outlasts a swipe-away', () => {
  const module = source('expo-speech', 'android/src/main/java/expo/modules/speech/SpeechModule.kt')
  expect(module).toMatch(/OnDestroy \{\s*_textToSpeech\?\.shutdown/)
  expect(module).not.toContain('OnActivityDestroys')
})

test.each(['android', 'apple'])('%s compiles the patched source, not a shipped binary', (os) => {
  const command = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', os, '--json']
  const { configuration } = JSON.parse(execFileSync(process.execPath, command, { cwd: __dirname }))
  expect(configuration.buildFromSource).toEqual(['expo-task-manager', 'expo-speech'])
})
