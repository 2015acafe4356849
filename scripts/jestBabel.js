// Babel for the phone presets. Jest keeps a cache for each preset, so each would compile all of
// React Native. This one serves both presets, every worker and every checkout.
const babelJest = require('babel-jest')
const { createHash } = require('node:crypto')
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs')
const { join, relative } = require('node:path')

const SETTINGS = ['./jestBabel.js', '../package-lock.json', '../frontend/babel.config.js']
const settings = createHash('sha1')
for (const file of SETTINGS) settings.update(readFileSync(require.resolve(file)))

/**
 * Workers need the same files at the same moment, so the first to ask compiles and the rest wait.
 * @param {string} file
 */
function waitIfClaimed(file) {
  try {
    writeFileSync(`${file}.claim`, '', { flag: 'wx' })
  } catch {
    const neverWoken = new Int32Array(new SharedArrayBuffer(4))
    for (let ms = 0; ms < 3000 && !existsSync(file); ms += 5) Atomics.wait(neverWoken, 0, 0, 5)
  }
}

/** @param {{ caller: { name: string, platform: string } }} options */
function createTransformer(options) {
  const babel = babelJest.createTransformer(options)

  /** @type {NonNullable<import('@jest/transform').SyncTransformer['getCacheKey']>} */
  function getCacheKey(source, path, { config, instrument }) {
    // Outside a production build, this is the only thing that Babel fills in by platform.
    const platform = source.includes('EXPO_OS') && options.caller.platform
    const facts = [relative(config.rootDir, path), platform, instrument, process.env.NODE_ENV]
    return settings.copy().update(JSON.stringify(facts)).update(source).digest('hex')
  }

  /** @type {import('@jest/transform').SyncTransformer['process']} */
  function compile(source, path, given) {
    const folder = join(given.config.cacheDirectory, 'phone-babel')
    const file = join(folder, getCacheKey(source, path, given))
    mkdirSync(folder, { recursive: true })
    waitIfClaimed(file)
    if (!existsSync(file)) {
      // @ts-expect-error The types allow for a transformer that is made or runs asynchronously.
      const { code, map } = babel.process(source, path, given)
      writeFileSync(`${file}.${process.pid}`, JSON.stringify({ code, map }))
      renameSync(`${file}.${process.pid}`, file)
    }
    return JSON.parse(readFileSync(file, 'utf8'))
  }

  return { canInstrument: true, getCacheKey, process: compile }
}

module.exports = { createTransformer }
