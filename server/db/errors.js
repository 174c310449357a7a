// SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown); 55000 is what a database
// that refuses connections answers. The rest are socket errors.
const CONNECTION_ERROR_CODE =
  /^(?:08...|53...|57P..|55000|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/;

// node-postgres gives these errors no code.
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

export function isConnectionError(error) {
  return (
    error.syscall === 'connect' ||
    CONNECTION_ERROR_CODE.test(error.code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}

export function isForeignKeyViolation(error) {
  return error.code === '23503';
}

export function isDeadlock(error) {
  return error.code === '40P01';
}

/** The role, the password or the database name is wrong. */
export function isLoginError(error) {
  return ['28000', '28P01', '3D000'].includes(error.code);
}
