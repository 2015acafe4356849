import { randomUUID } from 'node:crypto'
import { request } from 'node:http'

/** Starts an upload and never sends its last byte. `status` is 0 if the connection just closes. */
export function holdUpload(address: string, token: string, body: Buffer) {
  const upload = request(`${address}/runs/${randomUUID()}`, {
    method: 'PUT',
    agent: false,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'content-length': body.length + 1,
    },
  })
  const status = new Promise<number>((resolve) => {
    upload.on('response', (reply) => resolve(reply.statusCode ?? 0))
    upload.on('error', () => resolve(0))
  })
  upload.write(body)
  return { status, finish: () => upload.end(' '), drop: () => upload.destroy() }
}
