import { currentPhone } from '../testing/phone'

const phone = currentPhone()

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/')

export const Paths = { cache: { uri: 'file:///cache' } }

export class Directory {
  constructor(...parts) {
    this.uri = uriOf(parts)
  }
  contents = () => [...phone.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`))
  get exists() {
    return this.contents().length > 0
  }
  delete() {
    if (!this.exists) throw new Error('The directory does not exist')
    for (const uri of this.contents()) phone.files.delete(uri)
  }
}

export class File {
  constructor(...parts) {
    this.uri = uriOf(parts)
  }
  get size() {
    return phone.files.get(this.uri)?.length ?? 0
  }
  create() {
    if (phone.files.has(this.uri)) throw new Error('The file already exists')
    phone.files.set(this.uri, Buffer.alloc(0))
  }
  write = (content, { encoding }) => void phone.files.set(this.uri, Buffer.from(content, encoding))
  text = async () => String(phone.files.get(this.uri))
  delete = () => void phone.files.delete(this.uri)
}
