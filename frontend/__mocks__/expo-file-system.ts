import { currentPhone } from '../testing/phone'

const phone = currentPhone()

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/')

function store(uri, bytes) {
  if (phone.diskFull && bytes.length) throw new Error('No space left on device')
  phone.files.set(uri, bytes)
}

function contentOf(uri) {
  const bytes = uri.startsWith('content://')
    ? phone.pickedFiles[decodeURIComponent(uri.split('/').at(-1))]
    : phone.files.get(uri)
  if (!bytes) throw new Error('The file does not exist')
  return Buffer.from(bytes)
}

const isPipe = (uri) => uri.startsWith('content://') && phone.provider.streams

/** From expo-file-system/legacy, which reads a stream to its end. */
export const copyAsync = async ({ from, to }) => store(to, contentOf(from))

export const Paths = { cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } }

const storageUris = () =>
  [...phone.disk.keys()].flatMap((id) =>
    [id, `${id}.crc`].map((name) => `file:///documents/mmkv/${name}`),
  )

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' }

export class Directory {
  constructor(...parts) {
    this.uri = uriOf(parts)
  }
  list = () =>
    [...phone.files.keys(), ...storageUris()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri))
  get exists() {
    return this.list().length > 0
  }
  create({ idempotent }) {
    if (this.exists && !idempotent) throw new Error('The directory already exists')
  }
  delete() {
    if (!this.exists) throw new Error('The directory does not exist')
    for (const file of this.list()) file.delete()
  }
}

function handleOf(uri, mode) {
  // A cloud provider hands over a pipe.
  if (uri.startsWith('content://')) throw new Error('Illegal seek')
  const bytes = contentOf(uri)
  const check = (wanted) => {
    if (handle.offset === null || mode !== wanted) throw new Error('Bad file descriptor')
  }
  const handle = {
    offset: 0,
    readBytes(length) {
      check(FileMode.ReadOnly)
      return new Uint8Array(bytes.subarray(handle.offset, (handle.offset += length)))
    },
    writeBytes(more) {
      check(FileMode.WriteOnly)
      if (phone.files.has(uri)) store(uri, Buffer.concat([contentOf(uri), more]))
    },
    close: () => void (handle.offset = null),
  }
  return handle
}

export class File {
  constructor(...parts) {
    this.uri = uriOf(parts)
  }
  get name() {
    return this.uri.split('/').at(-1)
  }
  get size() {
    return isPipe(this.uri) ? 0 : contentOf(this.uri).length
  }
  create() {
    if (phone.files.has(this.uri)) throw new Error('The file already exists')
    store(this.uri, Buffer.alloc(0))
  }
  open = (mode) => handleOf(this.uri, mode)
  async copy({ uri }, { overwrite }) {
    if (phone.files.has(uri) && !overwrite) throw new Error('The destination already exists')
    // fsops/Utilities.kt copies as many bytes as the source's size, and reports success.
    store(uri, contentOf(this.uri).subarray(0, this.size))
  }
  delete() {
    if (!phone.files.delete(this.uri)) throw new Error('The file does not exist')
  }
}
