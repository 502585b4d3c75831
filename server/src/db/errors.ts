import {DatabaseError} from 'pg';

/**
 * SQLSTATE classes: connection exception, authorization, missing database, insufficient
 * resources and operator intervention; and the codes for read-only and not accepting connections.
 */
const UNAVAILABLE_SQLSTATE = /^(08|28|3D|53|57|25006|55000)/;
const NETWORK_ERROR_CODE =
  /^E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)/;
/** pg reports these conditions by message only. */
const DRIVER_ERROR_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|Query read timeout|not queryable/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof DatabaseError)
    return UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  const {
    code = '',
    message = '',
    syscall,
  } = Object(error) as NodeJS.ErrnoException;
  return (
    syscall === 'connect' ||
    NETWORK_ERROR_CODE.test(code) ||
    DRIVER_ERROR_MESSAGE.test(message)
  );
}

export function isConstraintViolation(
  error: unknown,
  constraintName: string,
): boolean {
  return error instanceof DatabaseError && error.constraint === constraintName;
}
