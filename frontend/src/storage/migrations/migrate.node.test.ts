import { z } from 'zod'
import { createJsonStore, valuesInMemory } from '../disk/jsonStore'
import { migrate } from './migrate'

const rename = (from, to) => ({
  to: 2,
  run(storage) {
    if (!storage.has(from)) return
    storage.write(to, storage.read(from, z.number()))
    storage.remove(from)
  },
})
const STEPS = [rename('a', 'b'), rename('x', 'y'), { to: 1, run: (storage) => storage.empty() }]
const MIGRATED = { format: '3', b: '1', y: '2' }

function oldFile(values = { format: '1', a: '1', x: '2' }) {
  const disk = { values: new Map(Object.entries(values)), writesLeft: Infinity }
  const file = valuesInMemory(disk.values)
  function set(key, value) {
    if (disk.writesLeft-- <= 0) throw new Error('Full')
    file.set(key, value)
  }
  disk.open = () => createJsonStore(migrate({ ...file, set }, STEPS))
  disk.contents = () => Object.fromEntries(disk.values)
  return disk
}

test.each([0, 1, 2, 3])('a migration cut off after %d writes finishes at the next launch', (n) => {
  const disk = oldFile()
  disk.writesLeft = n
  disk.open()
  disk.writesLeft = Infinity
  disk.open()
  expect(disk.contents()).toEqual(MIGRATED)
})

test('a full phone reads the migrated values, and stores them before any newer one', () => {
  const disk = oldFile()
  disk.writesLeft = 0
  const storage = disk.open()
  expect([storage.read('y', z.number()), storage.has('x')]).toEqual([2, false])
  expect(() => storage.write('y', 3)).toThrow('Full')
  disk.writesLeft = Infinity
  storage.write('y', 3)
  expect(disk.contents()).toEqual({ ...MIGRATED, y: '3' })
})

test('a file that has lost its format number is migrated from the start', () => {
  const disk = oldFile({ a: '1', x: '2' })
  disk.open()
  expect(disk.contents()).toEqual(MIGRATED)
})

test('an unreadable value is told from a missing one, and kept until its key is removed', () => {
  const disk = oldFile({ format: '3', b: '{"cut' })
  const storage = disk.open()
  expect(['b', 'c'].map((key) => storage.lookUp(key, z.number()).status)).toEqual([
    'unreadable',
    'missing',
  ])
  storage.write('b', 1)
  expect(disk.contents()).toEqual({ format: '3', b: '1', 'unreadable:b': '{"cut' })
  storage.remove('b')
  expect(disk.contents()).toEqual({ format: '3' })
})

test('a file from a newer app opens, but is neither read nor changed', () => {
  const disk = oldFile({ format: '4', b: '1' })
  const storage = disk.open()
  expect([storage.isFromNewerApp, storage.read('b', z.number())]).toEqual([true, undefined])
  for (const change of [() => storage.write('b', 2), () => storage.remove('b'), storage.empty])
    expect(change).toThrow('needs a newer app')
  expect(disk.contents()).toEqual({ format: '4', b: '1' })
})
