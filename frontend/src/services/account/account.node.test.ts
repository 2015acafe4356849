import { loadDisk, textOnDisk } from '../../../testing/disk'
import {
  EMAIL,
  idsOn,
  offline,
  PRIVATE,
  runAt,
  SHARED,
  twoPhones,
} from '../../../testing/twoPhones'
import { StorageFullError } from '../../storage/disk/jsonStore'
import { DeletionUnconfirmed } from './deleteAccount'

const OTHER = 'other@example.org'
const noted = (note) => ({ ...SHARED, note })

function beAGuest(phone, runs) {
  phone.device.asGuest.write(true)
  phone.editProfile({ displayName: 'Guest name', weightKg: 61.5 })
  phone.owner.onboarding.update((onboarding) => ({ ...onboarding, step: 'done' }))
  for (const run of runs) phone.addRun(run, noted('Guest note'))
}

const sizeOnDisk = ({ disk }) =>
  [...disk.values()].flatMap((values) => [...values].flat()).join('').length

describe('guest data', () => {
  test('added to a new account, it brings the profile, and the runs as Private', async () => {
    const { b, serverRuns, signIn } = await twoPhones()
    const run = runAt(100)
    beAGuest(b, [run])
    await b.signIn(OTHER)
    expect([await serverRuns(), b.guestRunDays()]).toMatchObject([
      { [run.id]: { visibility: 'private' } },
      [],
    ])
    expect(await (await signIn('Guest name', OTHER)).ok('GET /me')).toMatchObject({
      weightKg: 61.5,
    })
  })

  test('once erased, even on a full phone, it reaches neither that account nor the next', async () => {
    const { b, dump } = await twoPhones()
    beAGuest(b, [runAt(100)])
    await b.sendCode(EMAIL)
    b.phone.diskQuota = sizeOnDisk(b.phone)
    await b.enterAccount(await b.checkCode(EMAIL, '123456'), false)
    b.leaveAccount('signOut')
    await b.signIn(OTHER)
    b.restart().tidyUpAfterLastLaunch()
    expect(textOnDisk(b.phone) + JSON.stringify(await dump())).not.toMatch(/Guest n|:61\.5/)
  })

  test('left hidden by release 1.0.0, its name and weight go to no newcomer', async () => {
    const { b, dump } = await twoPhones()
    beAGuest(b, [])
    b.device.asGuest.write(false)
    await b.signIn(OTHER)
    expect(textOnDisk(b.phone) + JSON.stringify(await dump())).not.toMatch(/Guest n|:61\.5/)
  })

  test('a nearly full phone adds every run', async () => {
    const { b } = await twoPhones()
    const runs = Array.from({ length: 12 }, (_, i) => runAt(100 * (i + 1)))
    beAGuest(b, runs)
    b.phone.diskQuota = sizeOnDisk(b.phone) * 1.2
    await b.signIn(OTHER)
    expect([idsOn(b).length, b.guestRunDays()]).toEqual([12, []])
  })

  test('wherever the phone fills up, the error is thrown and a retry adds every run and the profile', async () => {
    const runs = [runAt(100), runAt(200)]
    const { b } = await twoPhones()
    for (let room = 0, failed = true; failed; room++) {
      b.link.reply = undefined
      b.phone.disk.clear()
      beAGuest(b.restart(), runs)
      await b.sendCode(OTHER)
      const verified = await b.checkCode(OTHER, '123456')
      b.link.reply = offline
      b.phone.writesLeft = room
      failed = await b.enterAccount(verified, true).then(
        () => false,
        () => true,
      )
      b.phone.writesLeft = undefined
      if (!b.restart().device.account.read()) await b.enterAccount(verified, true)
      b.addGuestRuns()
      expect(runs.map(({ id }) => b.owner.points.read(id))).toEqual(
        runs.map(({ points }) => points),
      )
      expect([idsOn(b).length, b.guestRunDays()]).toEqual([2, []])
      expect([b.owner.profile.read().weightKg, b.owner.onboarding.read().step]).toEqual([
        61.5,
        'done',
      ])
    }
  })

  test('a profile that a full phone could not move follows at the next launch, into a new account only', async () => {
    const { b } = await twoPhones()
    for (const [email, weightKg] of [
      [OTHER, 61.5],
      [EMAIL, null],
    ]) {
      b.phone.disk.clear()
      beAGuest(b.restart(), [])
      await b.sendCode(email)
      const verified = await b.checkCode(email, '123456')
      verified.user.onboarded = email === EMAIL
      b.phone.writesLeft = 1
      await expect(b.enterAccount(verified, true)).rejects.toThrow(StorageFullError)
      b.phone.writesLeft = undefined
      b.restart().tidyUpAfterLastLaunch()
      expect([b.device.account.read().email, b.owner.profile.read().weightKg]).toEqual([
        email,
        weightKg,
      ])
    }
  })

  test('a damaged run moves with the rest, and is rebuilt from its points', async () => {
    const { b, serverRuns } = await twoPhones()
    const [whole, damaged] = [runAt(100), runAt(200)]
    beAGuest(b, [whole, damaged])
    b.phone.disk.get('owner.guest-1').set(`run:${damaged.id}`, '{"cut')
    await b.restart().signIn(OTHER)
    expect(Object.keys(await serverRuns()).sort()).toEqual([whole.id, damaged.id].sort())
    expect(b.owner.points.read(damaged.id)).toEqual(damaged.points)
  })

  test('deleting it also forgets the cues and figures that the runner chose', async () => {
    const { a, b } = await twoPhones()
    for (const [phone, leave] of [
      [a, () => a.leaveAccount('deleted')],
      [b, () => b.leaveGuest()],
    ]) {
      phone.editPreferences({ quietFigures: true, rhythm: 'halfAndHalf' })
      leave()
      expect(phone.services.preferences.read()).toMatchObject({
        quietFigures: false,
        rhythm: 'none',
      })
      expect(textOnDisk(phone.phone)).not.toContain('halfAndHalf')
    }
  })
})

describe('signing out', () => {
  test('sends what waits, leaves nothing on the phone, and gets it all back', async () => {
    const { a, link } = await twoPhones()
    const run = runAt(100)
    link.reply = offline
    a.addRun(run, noted('By the mill'))
    await a.sync()
    link.reply = undefined
    await a.syncBeforeSignOut()
    a.leaveAccount('signOut')
    expect(textOnDisk(a.phone)).not.toMatch(/By the mill|example\.org/)
    await a.signIn(EMAIL)
    a.addRun(runAt(50), PRIVATE)
    a.restart().tidyUpAfterLastLaunch()
    expect([idsOn(a).length, await a.pointsOf(run.id)]).toEqual([2, run.points])
  })

  test('offline, keeps only what is unsent, until the account is deleted elsewhere', async () => {
    const { a, b, link, onBoth } = await twoPhones()
    await onBoth(noted('Backed up'), runAt(100))
    link.reply = offline
    a.addRun(runAt(50), noted('Waiting'))
    a.leaveAccount('signOut')
    expect(textOnDisk(a.phone)).not.toContain('Backed up')
    link.reply = undefined
    await a.checkDeletions()
    expect(textOnDisk(a.phone)).toContain('Waiting')
    await b.deleteAccount()
    await a.restart().checkDeletions()
    expect(textOnDisk(a.phone)).not.toMatch(/Waiting|example\.org/)
  })

  test('does not wait long for a server that hangs', async () => {
    const { a, link } = await twoPhones()
    link.reply = () => new Promise(() => {})
    const done = jest.fn()
    a.syncBeforeSignOut().then(done)
    await jest.advanceTimersByTimeAsync(10_000)
    expect(done).toHaveBeenCalled()
  })

  test('an account that release 1.0.0 left signed out is found, and goes when deleted', async () => {
    const { a, b } = await twoPhones()
    const { id } = a.device.account.read()
    loadDisk(b.phone, {
      device: { format: '1' },
      [`owner.${id}`]: { format: '1' },
      [`routes.${id}`]: { run: '"A route"' },
    })
    b.restart().tidyUpAfterLastLaunch()
    await a.deleteAccount()
    await b.checkDeletions()
    expect(textOnDisk(b.phone)).not.toContain('A route')
  })

  test('the search for such accounts is made at one launch only', async () => {
    const { b } = await twoPhones()
    loadDisk(b.phone, { device: { format: '2' }, 'owner.first': { format: '1' } })
    b.restart().tidyUpAfterLastLaunch()
    loadDisk(b.phone, { 'owner.second': { format: '1' } })
    b.restart().tidyUpAfterLastLaunch()
    expect(b.device.formerAccounts.read()).toEqual([{ id: 'first', email: '' }])
  })
})

describe('deleting', () => {
  const DELETION = 'post /me/deletion'

  /** The connection goes at the request itself, just before or after the server has it. */
  function cutOff(link, arrives) {
    link.reply = async (deliver, route) => {
      if (route !== DELETION) return deliver()
      link.reply = offline
      if (arrives) await deliver()
    }
  }

  test('offline, the request is never sent', async () => {
    const { a, link } = await twoPhones()
    link.reply = offline
    await expect(a.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' })
    expect(link.calls).not.toContain(DELETION)
  })

  test('a lost reply is found out at once', async () => {
    const { a, link } = await twoPhones()
    link.reply = (deliver, route) => (route === DELETION ? deliver().then(offline) : deliver())
    await a.deleteAccount()
    expect(a.device.account.read().ending).toBe('deleted')
  })

  test('a run saved while the outcome is unknown stays, without the account', async () => {
    const { a, link } = await twoPhones()
    link.reply = (deliver, route) => (route.startsWith('put /runs') ? offline() : deliver())
    const damaged = runAt(200)
    for (const run of [runAt(100), damaged]) a.addRun(run, noted('From before'))
    cutOff(link, true)
    await expect(a.deleteAccount()).rejects.toBeInstanceOf(DeletionUnconfirmed)
    const later = runAt(50)
    a.restart().addRun(later, PRIVATE)
    link.reply = undefined
    await a.sync()
    a.phone.disk.get(`owner.${a.owner.id}`).set(`run:${damaged.id}`, '{"cut')
    a.leaveAccount(a.device.account.read().ending)
    expect(a.owner.points.has(damaged.id)).toBe(false)
    expect([idsOn(a), a.owner.points.read(later.id), a.device.accountNews.read()]).toEqual([
      [later.id],
      later.points,
      'deletedRunKept',
    ])
    expect(textOnDisk(a.phone)).not.toMatch(/From before|example\.org/)
  })

  test('a request that never arrived is reported once the server answers', async () => {
    const { a, link } = await twoPhones()
    cutOff(link, false)
    for (let tries = 0; tries < 2; tries++)
      await expect(a.deleteAccount()).rejects.toBeInstanceOf(DeletionUnconfirmed)
    link.reply = undefined
    await a.findOutIfDeleted()
    expect(a.device.accountNews.read()).toBe('notDeleted')
  })

  test('starting afresh with the same address takes nothing from the deleted account', async () => {
    const { a, b, link, onBoth, serverRuns } = await twoPhones()
    await onBoth()
    link.reply = offline
    a.addRun(runAt(100), PRIVATE)
    a.leaveAccount('signOut')
    await b.deleteAccount()
    link.reply = undefined
    await a.sendCode(EMAIL)
    await a.enterAccount(await a.checkCode(EMAIL, '123456'), true)
    await a.sync()
    expect([idsOn(a), await serverRuns()]).toEqual([[], {}])
  })
})

describe('after the server is restored from a backup', () => {
  test("a phone's receipt, which holds no id, deletes the account again", async () => {
    const { a, b, onBoth, backUp } = await twoPhones()
    await onBoth(SHARED, runAt(100))
    const { id } = a.device.account.read()
    const restore = await backUp()
    await a.deleteAccount()
    a.leaveAccount('deleted')
    a.restart().tidyUpAfterLastLaunch()
    expect(JSON.stringify([...a.phone.disk.get('device')])).not.toContain(id)
    await restore()
    await a.checkDeletions()
    await b.sync()
    expect(b.device.account.read().ending).toBe('deleted')
  })

  test('a receipt is dropped after 90 days, and the phone then contacts nobody', async () => {
    const { a, link } = await twoPhones()
    await a.deleteAccount()
    a.leaveAccount('deleted')
    jest.setSystemTime(Date.now() + 91 * 86_400_000)
    a.restart().tidyUpAfterLastLaunch()
    link.calls = []
    await a.checkDeletions()
    expect(link.calls).toEqual([])
  })

  test('a phone whose tokens have rotated stays signed in and sends its runs again', async () => {
    const { a, clock, backUp, serverRuns } = await twoPhones()
    const restore = await backUp()
    for (const minutesAgo of [300, 200, 100]) {
      clock.now += 3600_000
      a.addRun(runAt(minutesAgo), PRIVATE)
      await a.sync()
    }
    await restore()
    clock.now += 3600_000
    await a.sync()
    expect([a.device.account.read().ending, Object.keys(await serverRuns()).length]).toEqual([
      null,
      3,
    ])
  })

  test('an account made since finds its runs and profile again, and nobody else does', async () => {
    const { b, backUp, serverRuns } = await twoPhones()
    const restore = await backUp()
    const run = runAt(100)
    beAGuest(b, [])
    await b.signIn(OTHER)
    b.addRun(run, noted('By the mill'))
    await b.sync()
    await restore()
    await b.sync()
    b.leaveAccount(b.device.account.read().ending)
    await b.signIn(EMAIL)
    expect(idsOn(b)).toEqual([])
    b.leaveAccount('signOut')
    await b.signIn(OTHER)
    expect([
      await serverRuns(),
      b.owner.profile.read(),
      b.device.formerAccounts.read(),
    ]).toMatchObject([
      { [run.id]: { note: 'By the mill', userId: b.device.account.read().id } },
      { displayName: 'Guest name', isUnsent: false },
      [],
    ])
  })
})
