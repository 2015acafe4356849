import { loopPoints } from '@relaxed/core/testing/routes'
import { dayFromNow, makeGroup } from '../groups'
import type { Visit } from './visit'

const naming = (words: string, name: string) => words.replace(/{{\w+}}/, name)

export async function visitGroups({ phone, words, server, at, arrive, back }: Visit) {
  const { common, groups } = words
  const { page, tap, tab, field } = phone
  const host = await server.account(undefined, 'Park host')
  const { code, path, members } = await makeGroup(server, host, { others: 3, runs: 1 })
  await members[1]?.addRun(loopPoints({ startedAt: Date.now(), metres: 900 }), {
    visibility: 'groups',
  })
  await page.goto(`/join/${code}`)
  await arrive('invite-page', 'Sunday strollers')
  await page.getByRole('link', { name: groups.page.web }).click()
  await arrive('join', 'Sunday strollers')
  await tap(groups.join.action)
  await arrive('group', 'Ducks everywhere.')
  await tap(/Acorn, Bramble/)
  await arrive('members', groups.members.creator)

  const isNewcomer = ({ displayName = '' }) => !/Acorn|Bramble|Clover|Park host/.test(displayName)
  const { userId: creatorId } = (await host.call(`GET ${path}`)).members.find(isNewcomer)
  const dates = { startsOn: dayFromNow(-1), endsOn: dayFromNow(1) }
  await host.call(`POST ${path}/challenges`, {
    title: 'First steps',
    metric: 'runs',
    target: 1,
    ...dates,
  })
  await host.call(`PATCH ${path}`, { creatorId })
  await page.goto('/')
  await arrive('home-completed', 'First steps')
  await tab(common.tabs.groups)
  await arrive('groups', 'Round the lake')
  await tap(/Round the lake/)
  await arrive('group-completed', groups.challenge.create)
  await tap(naming(groups.feed.more, 'Acorn'))
  await arrive('shared-run-options', groups.takeOut.action)
  await tap(common.cancel)
  await tap(groups.invite.title)
  await arrive('group-invite', groups.invite.copy)
  await back()
  await tap(groups.challenge.create)
  await field(groups.challenge.name).waitFor()
  await tap(groups.challenge.create)
  await arrive('create-challenge', common.required)
  await back()
  await tap(groups.settings.title)
  await arrive('group-settings', groups.delete.action)
  await tap(new RegExp(groups.handOver.action))
  await arrive('hand-over', groups.handOver.choose)
  await page.goto('/new-group')
  await field(groups.create.name).fill('Lunchtime laps')
  await at('create-group')
}
