import { buildSync } from 'esbuild'
import { execSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'

const WEB_SOURCES = [
  'package-lock.json',
  'core/src',
  'frontend/app.config.ts',
  'frontend/babel.config.js',
  'frontend/index.tsx',
  'frontend/metro.config.js',
  'frontend/assets',
  'frontend/src',
]
const WEB_STAMP = 'dist/web.sha256'

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return /\.test\.tsx?$/.test(path) ? [] : [path]
  return readdirSync(path).flatMap((name) => filesUnder(join(path, name)))
}

function buildServer() {
  buildSync({
    entryPoints: { server: 'backend/src/main.ts', uploadWorker: 'backend/src/uploads/worker.ts' },
    outdir: 'dist',
    outExtension: { '.js': '.mjs' },
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: ['better-sqlite3'],
    banner: {
      js: [
        '#!/usr/bin/env node',
        "import { createRequire as requireFrom } from 'node:module'",
        'const require = requireFrom(import.meta.url)',
      ].join('\n'),
    },
  })
}

function buildWebIfChanged() {
  const hash = createHash('sha256')
  for (const file of WEB_SOURCES.flatMap(filesUnder)) hash.update(file).update(readFileSync(file))
  const stamp = hash.digest('hex')
  const built = existsSync(WEB_STAMP) && existsSync('dist/web/index.html')
  if (built && readFileSync(WEB_STAMP, 'utf8') === stamp) return

  console.error('Building the web app. This takes about a minute.')
  execSync('npx expo export --platform web --output-dir ../dist/web', {
    cwd: 'frontend',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
  for (const file of filesUnder('dist/web').filter((name) => /\.(js|ttf)$/.test(name)))
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)))
  writeFileSync(WEB_STAMP, stamp)
}

// npm runs `prepare` to pack or to install from git, but also after `npm ci`, which needs no build.
if (process.env.npm_command !== 'ci') {
  buildServer()
  if (process.argv[2] !== 'server') buildWebIfChanged()
}
