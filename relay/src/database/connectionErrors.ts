/** Socket errors, then the SQLSTATE codes of a lost, refused, stopping or read-only server. */
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|ENOENT|08\w{3}|53\w{3}|57P0\d|25006|3D000|55000)$/;
/** `pg` gives its own connection errors no code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isDatabaseUnavailable(error: Error & { code?: string }): boolean {
  return (
    UNAVAILABLE_CODE_PATTERN.test(error.code ?? '') ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message)
  );
}
