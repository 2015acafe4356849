import { SaxesParser } from 'saxes'
import { checkHeld, type Activity, type Held } from '../activity'
import { createPartCounter } from '../bytes/allowance'
import { FileError } from '../fileError'

/** Each is many times what any app writes. */
const MOST = { depth: 100, attributes: 1000, faults: 20_000, tagLength: 4 * 1024 * 1024 }

export type Attributes = Record<string, string | undefined>

/** Hears of each element, by its name without a prefix. */
export interface XmlReader {
  open(name: string, attributes: Attributes): void
  close(name: string, parent: string | undefined, text: string): void
  held(): Held
  end(): Activity[]
}

/** Streams a document through the reader that its root element calls for. */
export async function readXml(
  chunks: AsyncIterable<string>,
  readerFor: (root: string) => XmlReader,
): Promise<Activity[]> {
  const parser = new SaxesParser({ position: false, xmlns: false })
  const names: string[] = []
  let reader: XmlReader | undefined
  let [text, parts, faults, attributes, sinceTag] = ['', 0, 0, 0, 0]
  const countParts = createPartCounter()

  parser.on('attribute', () => attributes++)
  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1)
    reader ??= readerFor(name)
    reader.open(name, tag.attributes)
    names.push(name)
    text = ''
    parts++
    attributes = sinceTag = 0
  })
  parser.on('text', (more) => (text += more))
  parser.on('cdata', (more) => (text += more))
  parser.on('closetag', () => reader?.close(names.pop() ?? '', names[names.length - 1], text))
  // Real exports have spaces before the declaration, padding after the root and HTML's entities.
  parser.on('error', ({ message }) => {
    if (names.length && !/undefined entity|disallowed character\./.test(message))
      throw new FileError('damaged')
    if ((names.length || !reader) && ++faults > MOST.faults) throw new FileError('overloaded')
  })

  for await (const chunk of chunks) {
    // Only padding follows the root, but it is still read, for the checksum's sake.
    if (reader && !names.length) continue
    sinceTag += chunk.length
    parser.write(chunk)
    countParts(parts, chunk.length)
    parts = 0
    if (names.length > MOST.depth || attributes > MOST.attributes || sinceTag > MOST.tagLength)
      throw new FileError('overloaded')
    if (reader) checkHeld(reader.held())
  }
  if (!reader) throw new FileError('unknownFormat')
  if (names.length) throw new FileError('damaged')
  return reader.end()
}
