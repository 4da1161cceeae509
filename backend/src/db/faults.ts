// SQLite's and the system's codes are names. PostgreSQL's are the SQLSTATE numbers.
const DISK_FULL_CODE = /^(SQLITE_FULL|ENOSPC|EDQUOT|53100)$/
const UNREACHABLE_CODE =
  /^(SQLITE_(BUSY|IOERR|CANTOPEN)|ECONN(REFUSED|RESET)|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|EPIPE|ETIMEDOUT|08|57P0|53300)/
// The pg driver gives its own errors no code.
const UNREACHABLE_MESSAGE =
  /^Connection terminated|when trying to connect$|is not queryable$|has been discarded$/

export function isDiskFull({ code = '' }: NodeJS.ErrnoException): boolean {
  return DISK_FULL_CODE.test(code)
}

export function isDatabaseUnreachable({ code = '', message }: NodeJS.ErrnoException): boolean {
  return UNREACHABLE_CODE.test(code) || UNREACHABLE_MESSAGE.test(message)
}
