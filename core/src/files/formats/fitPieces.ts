import { readUpTo, viewOf, type ByteSource } from '../bytes/byteSource'
import { latin1 } from '../bytes/text'
import type { Checkpoint } from '../checkpoint'
import { FileError } from '../fileError'

// fit-file-parser decodes a file in one go, which for a long run would freeze the screen for
// seconds. So a file is cut between messages, into small files that each stand alone.

/** The first is small because it tells the kind of file, and most of Garmin's hold no activity. */
const PIECE_BYTES = { first: 128, later: 12 * 1024 }
const [HEADER_BYTES, CHECKSUM_BYTES] = [12, 2]
/** Some apps declare a little more than they write, and a device that dies leaves half a message. */
const RAGGED_END_BYTES = 128
const FLAG = { compressedTime: 0x80, definition: 0x40, developerFields: 0x20 }
const TIMESTAMP_FIELD = 253
/** Defines message 0xFF00, which means nothing, with a timestamp alone, and begins one. */
const CLOCK_MESSAGE = [0x40, 0, 0, 0x00, 0xff, 1, TIMESTAMP_FIELD, 4, 0x86, 0]

interface Definition {
  bytes: Uint8Array
  messageBytes: number
  timestampAt?: number
}

/** What a piece needs from those before it. */
interface Context {
  definitions: Map<number, Definition>
  timestamp: number
}

export const isFit = (head: Uint8Array) => latin1(head.subarray(8, HEADER_BYTES)) === '.FIT'

/** Undefined if it runs past the end of the block. */
function definitionAt(block: Uint8Array, start: number): Definition | undefined {
  const lists = (block[start] ?? 0) & FLAG.developerFields ? 2 : 1
  let [at, messageBytes] = [start + 5, 1]
  let timestampAt: number | undefined
  for (let list = 0; list < lists; list++)
    for (let fields = block[at++] ?? 0; fields > 0; fields--, at += 3) {
      if (!list && block[at] === TIMESTAMP_FIELD && block[at + 1] === 4) timestampAt = messageBytes
      messageBytes += block[at + 1] ?? 0
    }
  return at > block.length
    ? undefined
    : { bytes: block.slice(start, at), messageBytes, timestampAt }
}

/** Passes the messages that lie whole in a block, and gives their length. */
function passMessages(block: Uint8Array, context: Context): number {
  const view = viewOf(block)
  let at = 0
  while (at < block.length) {
    const header = view.getUint8(at)
    const compressed = header & FLAG.compressedTime
    if (!compressed && header & FLAG.definition) {
      const definition = definitionAt(block, at)
      if (!definition) break
      context.definitions.set(header & 15, definition)
      at += definition.bytes.length
      continue
    }
    const definition = context.definitions.get(compressed ? (header >> 5) & 3 : header & 15)
    if (!definition) break
    const { bytes, messageBytes, timestampAt } = definition
    const length = messageBytes - (compressed && timestampAt === 1 ? 4 : 0)
    if (at + length > block.length) break
    if (compressed) context.timestamp += (header - context.timestamp) & 31
    else if (timestampAt) context.timestamp = view.getUint32(at + timestampAt, !bytes[2])
    at += length
  }
  return at
}

function preambleOf({ definitions, timestamp }: Context): number[] {
  const time = [0, 8, 16, 24].map((shift) => (timestamp >>> shift) & 255)
  return [
    ...CLOCK_MESSAGE,
    ...time,
    ...[...definitions.values()].flatMap(({ bytes }) => [...bytes]),
  ]
}

function fileOf(header: Uint8Array, preamble: number[], messages: Uint8Array): ArrayBuffer {
  const size = preamble.length + messages.length
  const file = new Uint8Array(HEADER_BYTES + size + CHECKSUM_BYTES)
  file.set([HEADER_BYTES, ...header.subarray(1), ...preamble])
  viewOf(file).setUint32(4, size, true)
  file.set(messages, HEADER_BYTES + preamble.length)
  return file.buffer
}

/** Also goes through the files that some watches chain after the first. */
export async function* fitPieces(source: ByteSource, checkpoint: Checkpoint) {
  for (let at = 0; at < source.size; at += CHECKSUM_BYTES) {
    const header = await readUpTo(source, at, HEADER_BYTES)
    if (!isFit(header)) return
    at += Math.max(HEADER_BYTES, header[0] ?? 0)
    // A device fills in the size last, if it gets that far.
    const declaredEnd = at + (viewOf(header).getUint32(4, true) || source.size - at)
    const end = Math.min(declaredEnd, source.size)
    const context: Context = { definitions: new Map(), timestamp: 0 }
    for (let size = PIECE_BYTES.first; at < end; size = PIECE_BYTES.later) {
      const block = await source.read(at, Math.min(size, end - at))
      const preamble = preambleOf(context)
      const length = passMessages(block, context)
      if (!length && size === PIECE_BYTES.later) break
      yield fileOf(header, preamble, block.subarray(0, length))
      at += length
      await checkpoint(at / source.size)
    }
    if (declaredEnd - at > RAGGED_END_BYTES) throw new FileError('damaged')
    at = declaredEnd
  }
}
