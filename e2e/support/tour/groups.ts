import { makeGroup } from '../groups'
import type { Visit } from './visit'

export async function visitGroups({ phone, words, server, at, arrive, back }: Visit) {
  const { common, groups } = words
  const { page, tap, tab, field } = phone
  const host = await server.account(undefined, 'Park host')
  const { code } = await makeGroup(server, host, { others: 3, runs: 1 })
  await page.goto(`/join/${code}`)
  await arrive('invite-page', 'Sunday strollers')
  await page.getByRole('link', { name: groups.page.web }).click()
  await arrive('join', 'Sunday strollers')
  await tap(groups.join.action)
  await arrive('group', 'Ducks everywhere.')
  await tap(groups.feed.more.replace('{{name}}', 'Acorn'))
  await arrive('hide-or-report', groups.report.noAddress)
  await tap(common.cancel)
  await tap(new RegExp(groups.members.manage))
  await arrive('members', groups.leave.action)
  await back()
  await back()
  await tab(common.tabs.groups)
  await arrive('groups', 'Sunday strollers')
  await tap(groups.create.title)
  await field(groups.create.name).fill('Lunchtime laps')
  await at('create-group')
  await tap(groups.create.title)
  await tap(groups.invite.title)
  await arrive('group-invite', groups.invite.copy)
  await back()
  await tap(groups.challenge.create)
  await field(groups.challenge.name).waitFor()
  await tap(groups.challenge.create)
  await arrive('create-challenge', common.required)
}
