import { loopPoints } from '@relaxed/core/testing/routes'
import type { Visit } from './visit'

const DAY_MS = 86_400_000

async function groupWithAChallenge(server: Visit['server']) {
  const host = await server.account(undefined, 'Park host')
  const group = await host.call('POST /groups', { name: 'Sunday strollers' })
  const dayIn = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10)
  await host.call(`POST /groups/${group.id}/challenges`, {
    title: 'Round the lake, together',
    metric: 'distance',
    target: 20,
    startsOn: dayIn(-1),
    endsOn: dayIn(20),
  })
  await host.addRun(loopPoints({ startedAt: Date.now(), metres: 4200, seed: 4 }), {
    visibility: 'groups',
    note: 'Ducks everywhere.',
  })
  return group
}

export async function visitGroups({ phone, words, server, at, arrive, back }: Visit) {
  const { common, groups } = words
  const { page, tap, tab, field } = phone
  await page.goto(`/join/${(await groupWithAChallenge(server)).inviteCode}`)
  await arrive('join', groups.join.invited)
  await tap(groups.join.action)
  await arrive('group', 'Ducks everywhere.')
  await back()
  await tab(common.tabs.groups)
  await arrive('groups', 'Sunday strollers')
  await tap(groups.create.title)
  await field(groups.create.name).fill('Lunchtime laps')
  await at('create-group')
  await tap(groups.create.title)
  await page.getByTestId('invite-code').scrollIntoViewIfNeeded()
  await at('group-invite')
  await tap(groups.challenge.create)
  await field(groups.challenge.name).waitFor()
  await tap(groups.challenge.create)
  await arrive('create-challenge', common.required)
}
