// Installs the package in another folder, from a packed file and from this repository's git URL,
// and records a run in each.
import { chromium, expect } from '@playwright/test'
import { execFileSync } from 'node:child_process'
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { spawnServer } from '../backend/src/testing/process'
import { openPhone } from '../e2e/support/phone'
import { chromiumOptions } from './chromium'

const npm = (cwd: string, ...args: string[]) =>
  execFileSync('npm', args, { cwd, stdio: ['ignore', 'ignore', 'inherit'] })

async function installAndRun(folder: string, source: string) {
  const [project, home] = [join(folder, 'project'), join(folder, 'home')]
  mkdirSync(project, { recursive: true })
  npm(project, 'init', '--yes')
  npm(project, 'install', source)
  const server = await spawnServer(
    [join(project, 'node_modules/.bin/relaxed-running-tracker')],
    { HOME: home, DATA_DIR: '' },
    project,
  )
  const browser = await chromium.launch(chromiumOptions())
  try {
    const phone = await openPhone(browser, server.address)
    const failed: string[] = []
    phone.page.on('response', (response) => response.status() >= 400 && failed.push(response.url()))
    await phone.beginWithAccount('runner@example.org')
    await phone.record(400)
    await phone.save()
    await expect(phone.page.getByTestId('route-line')).toHaveCount(1)
    expect([failed, existsSync(join(home, '.relaxed-running-tracker/data.sqlite'))]).toEqual([
      [],
      true,
    ])
    console.log(`Installed from ${source}: recorded a run to its map.`)
  } finally {
    await browser.close()
    await server.stop()
  }
}

async function main() {
  const folder = mkdtempSync(join(tmpdir(), 'relaxed-package-'))
  npm('.', 'pack', '--silent', '--pack-destination', folder)
  await installAndRun(join(folder, 'file'), join(folder, readdirSync(folder)[0] ?? ''))
  await installAndRun(join(folder, 'git'), `git+${pathToFileURL('.')}`)
  rmSync(folder, { recursive: true })
}

void main()
