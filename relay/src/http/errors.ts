import type { z } from 'zod';

/** An error that the relay answers as `{ code, message }`. */
export class HttpError extends Error {
  override name = 'HttpError';

  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    /** Sent as the `Retry-After` header. */
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

/** @throws HttpError with status 400, naming the first invalid field. */
export function parseRequestInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const fieldName = issue?.path.join('.') || 'body';
  throw new HttpError(400, 'invalid_request', `${fieldName}: ${issue?.message}`);
}
