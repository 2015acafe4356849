import { test as base, expect } from '@playwright/test'
import { randomUUID } from 'node:crypto'
import { startLocalServer } from '../../scripts/localServer'
import { openPhone } from './phone'

// Chromium itself logs every refusal and dropped connection, which some tests bring about.
const FAILED_REQUEST =
  /^Failed to load resource: (net::ERR_(INTERNET_DISCONNECTED|FAILED)|.* status of 4\d\d)/
// React Native says this when two scrolls come over half a second apart, as on a busy machine.
const BUSY_MACHINE = /^VirtualizedList: You have a large list that is slow to update/

export const newEmail = () => `${randomUUID()}@example.org`

/** Every test also checks that the console stays clean and that no other host is contacted. */
export const test = base.extend({
  server: [
    async ({ browserName: _ }, use) => {
      const server = await startLocalServer()
      await use(server)
      await server.stop()
    },
    { scope: 'worker' },
  ],
  expectsFailedRequests: [false, { option: true }],
  newPhone: async ({ browser, server, expectsFailedRequests }, use) => {
    const [phones, complaints] = [[], []]
    await use(async (options) => {
      const phone = await openPhone(browser, server.address, options)
      phones.push(phone)
      phone.context.on('weberror', (failure) => complaints.push(failure.error().stack))
      phone.context.on(
        'console',
        (message) =>
          (expectsFailedRequests && FAILED_REQUEST.test(message.text())) ||
          BUSY_MACHINE.test(message.text()) ||
          complaints.push(message.text()),
      )
      phone.context.on(
        'request',
        (request) => request.url().includes(server.address) || complaints.push(request.url()),
      )
      return phone
    })
    await Promise.all(phones.map(({ context }) => context.close()))
    expect(complaints).toEqual([])
  },
  phone: async ({ newPhone }, use) => use(await newPhone()),
})

export { expect }
