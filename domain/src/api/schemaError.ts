import type { ZodError } from 'zod/v3';

/** Names the first invalid field, as in `rules.0.threshold: must be between 0.5 and 5`. */
export function describeSchemaError({ issues: [issue] }: ZodError): string {
  return `${issue?.path.join('.') || 'body'}: ${issue?.message}`;
}
