import { describeSchemaError } from '@centilitre/domain';
import type { z } from 'zod/v3';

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
export function parseRequestInput<Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, unknown>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new HttpError(400, 'invalid_request', describeSchemaError(result.error));
}
