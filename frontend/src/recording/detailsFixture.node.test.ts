import { traceSchema } from '@relaxed/core/recording/trace'
import details from './fixtures/details-1.json'
import { playTrace } from './playback'

// The file was made from simulated fixes, with a pause, a restart, steps and late batches.
test('recording details of format 1 replay to the figures that they state', async () => {
  const { distanceM, activeSeconds, steps } = details.measured
  expect(await playTrace(traceSchema.parse(details))).toMatchObject({
    distanceM: expect.closeTo(distanceM, 2),
    activeSeconds,
    steps,
  })
})
