/** A failed call to the relay. */
export class RelayError extends Error {
  override name = 'RelayError';
  /** The HTTP status; null when no response arrived, whether offline or timed out. */
  readonly status: number | null;
  /** The `code` of the relay's error body, if it sent one. */
  readonly code: string | null;

  constructor(message: string, status: number | null = null, code: string | null = null) {
    super(message);
    this.status = status;
    this.code = code;
  }

  /** The same request may succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

/** `offline`: no response arrived. `unavailable`: the response was an error or was unusable. */
export type RequestFailure = 'offline' | 'unavailable';

export function toRequestFailure(error: unknown): RequestFailure {
  return error instanceof RelayError && error.status === null ? 'offline' : 'unavailable';
}
