const UNIQUE_VIOLATION_CODE = '23505';
// SQLSTATE classes: connection exception, insufficient resources, operator intervention. 55000 is
// raised by a database that does not accept connections, and 40P01 by a deadlock, which a retry clears.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57|55000|40P01)/;
const NETWORK_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
];
// pg raises these errors without a code.
const DISCONNECTED_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

export function isUniqueViolation(error, constraintName) {
  return error.code === UNIQUE_VIOLATION_CODE && error.constraint === constraintName;
}

export function isDatabaseUnavailable(error) {
  return (
    UNAVAILABLE_SQLSTATE_PATTERN.test(error.code) ||
    error.syscall === 'connect' ||
    NETWORK_ERROR_CODES.includes(error.code) ||
    DISCONNECTED_MESSAGE_PATTERN.test(error.message)
  );
}
