import { isLoopback } from '@relaxed/core/loopback'
import { errorSchema, type ErrorCode } from '@relaxed/core/schemas/errors'
import { isAxiosError, type AxiosRequestConfig } from 'axios'
import type { ZodType } from 'zod'

/** A call that did not succeed. With a status of 0, no answer came from our server. */
export class ApiError extends Error {
  constructor(
    readonly status = 0,
    readonly code: ErrorCode | 'unreachable' = 'unreachable',
    /** How long the server asked to be left alone. */
    readonly retryAfterSeconds?: number,
    /** With `account_deleted`, the proof of it. */
    readonly receipt?: string,
  ) {
    super(`API call failed: ${code}`)
  }
}

export const failedWith = (error: unknown, code: ErrorCode) =>
  error instanceof ApiError && error.code === code

function apiErrorOf(error: unknown): ApiError {
  if (!isAxiosError(error) || !error.response) return new ApiError()
  const { status, data, headers } = error.response
  const body = errorSchema.safeParse(data).data
  // A hotel's sign-in page or a proxy can send any status. Only "too large" is worth believing.
  if (!body) return status === 413 ? new ApiError(status, 'too_large') : new ApiError()
  return new ApiError(
    status,
    body.code as ErrorCode,
    Number(headers?.['retry-after']) || undefined,
    body.receipt,
  )
}

/** Makes one call. It throws an ApiError, which holds nothing of the request. */
export type Send = <T>(request: AxiosRequestConfig, reply: ZodType<T>) => Promise<T>

export interface ClientPorts {
  apiUrl(): string | undefined
  request(config: AxiosRequestConfig): Promise<{ data: unknown }>
}

/** Calls with no token. */
export function createClient(ports: ClientPorts) {
  /** Without a safe address, nothing is sent at all. */
  function serverAddress(): string | null {
    const apiUrl = ports.apiUrl()
    if (!apiUrl) return null
    const { protocol, hostname } = new URL(apiUrl)
    return protocol === 'https:' || isLoopback(hostname) ? apiUrl.replace(/\/$/, '') : null
  }

  const send: Send = async (request, reply) => {
    const baseURL = serverAddress()
    if (!baseURL) throw new ApiError()
    try {
      return reply.parse((await ports.request({ ...request, baseURL })).data)
    } catch (error) {
      throw apiErrorOf(error)
    }
  }

  return { serverAddress, send }
}
