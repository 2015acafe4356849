import { SaxesParser } from 'saxes'
import type { Activity } from '../activity'
import { FileError } from '../fileError'

export type Attributes = Record<string, string | undefined>

/** Hears of each element, by its name without a prefix. */
export interface XmlReader {
  open(name: string, attributes: Attributes): void
  close(name: string, parent: string | undefined, text: string): void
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
  let text = ''

  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1)
    reader ??= readerFor(name)
    reader.open(name, tag.attributes)
    names.push(name)
    text = ''
  })
  parser.on('text', (more) => (text += more))
  parser.on('cdata', (more) => (text += more))
  parser.on('closetag', () => reader?.close(names.pop() ?? '', names[names.length - 1], text))
  // Real exports have spaces before the declaration, padding after the root and HTML's entities.
  parser.on('error', ({ message }) => {
    if (names.length && !/undefined entity|disallowed character\./.test(message))
      throw new FileError('damaged')
  })

  for await (const chunk of chunks) parser.write(chunk)
  if (!reader) throw new FileError('unknownFormat')
  if (names.length) throw new FileError('damaged')
  return reader.end()
}
