/**
 * Joins the messages of an error and its causes. Other properties are left out, because a database
 * error's `detail` can quote a push token or an installId.
 */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const message = error.message || (error as NodeJS.ErrnoException).code || error.name;
  return error.cause === undefined ? message : `${message}: ${describeError(error.cause)}`;
}
