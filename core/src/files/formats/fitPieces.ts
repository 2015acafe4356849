import { createPartCounter } from '../bytes/allowance'
import { viewOf, type Chunks } from '../bytes/byteSource'
import { createCursor, type Cursor } from '../bytes/cursor'
import { latin1 } from '../bytes/text'
import { FileError } from '../fileError'

// fit-file-parser decodes a file in one go, which for a long run would freeze the screen for
// seconds. So a file is cut between messages, into small files that each stand alone.

/** The first is small because it tells the kind of file, and most of Garmin's hold no activity. */
const PIECE_BYTES = { first: 128, later: 12 * 1024 }
const [HEADER_BYTES, CHECKSUM_BYTES] = [12, 2]
/** Some apps declare a little more than they write, and a device that dies leaves half a message. */
const RAGGED_END_BYTES = 128
/** Setting the parser going costs about as much as this many messages. */
const PIECE_COST = 100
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
  // Fields with no bytes would let each byte of a file cost hundreds of steps.
  if (at <= block.length && at - start - 7 > 3 * messageBytes) throw new FileError('damaged')
  return at > block.length
    ? undefined
    : { bytes: block.slice(start, at), messageBytes, timestampAt }
}

/** Passes the messages that lie whole in a block, and gives their length and number. */
function passMessages(block: Uint8Array, context: Context) {
  const view = viewOf(block)
  let [at, messages] = [0, 0]
  for (; at < block.length; messages++) {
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
  return { length: at, messages }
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

/** Checks what is `left` of a file's declared length, and the checksum after it. */
async function passEnd(cursor: Cursor, left: number) {
  const end = await cursor.peek(Math.min(left, RAGGED_END_BYTES) + CHECKSUM_BYTES)
  // A device fills in the size and the checksum last, if it gets that far.
  const isClosed = end.length === left + CHECKSUM_BYTES && end.subarray(left).some(Boolean)
  const isRagged =
    left === Infinity
      ? end.length <= RAGGED_END_BYTES || !end.some(Boolean)
      : left <= RAGGED_END_BYTES
  cursor.pass(end.length)
  // Bytes that are followed by their own checksum sum to nothing.
  if (isClosed ? cursor.checksum : !isRagged) throw new FileError('damaged')
  cursor.checksum = 0
}

/** Also goes through the files that some watches chain after the first. */
export async function* fitPieces(chunks: Chunks) {
  const [cursor, countParts] = [createCursor(chunks), createPartCounter()]
  for (let header; isFit((header = await cursor.peek(HEADER_BYTES)));) {
    cursor.pass((await cursor.peek(Math.max(HEADER_BYTES, header[0] ?? 0))).length)
    let left = viewOf(header).getUint32(4, true) || Infinity
    const context: Context = { definitions: new Map(), timestamp: 0 }
    for (let size = PIECE_BYTES.first; left > 0; size = PIECE_BYTES.later) {
      const block = await cursor.peek(Math.min(size, left))
      const preamble = preambleOf(context)
      const { length, messages } = passMessages(block, context)
      if (!length && size === PIECE_BYTES.later) break
      countParts(PIECE_COST + messages, length)
      yield fileOf(header, preamble, block.subarray(0, length))
      cursor.pass(length)
      left -= length
    }
    await passEnd(cursor, left)
  }
  // A zip's or a gzip's own checksum is checked as its last bytes are read.
  for (let rest; (rest = (await cursor.peek(PIECE_BYTES.later)).length);) cursor.pass(rest)
}
