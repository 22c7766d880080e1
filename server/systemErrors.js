export const DISK_FULL = 'The disk is full.';
export const DAMAGED = 'The database is damaged. Restore a backup.';
export const IN_USE = 'A running server or command is using it. Stop that first.';

const NOT_BUILT =
  'npm did not build better-sqlite3. Install again with --allow-scripts=better-sqlite3.';

// By the error codes of Node, SQLite, PostgreSQL and Nodemailer.
const PLAIN_CAUSES = [
  [/^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/, DISK_FULL],
  [/^(EIO|EFBIG|SQLITE_IOERR)/, 'The disk failed to read or write. It may be full.'],
  [/^(EACCES|EPERM|EROFS|SQLITE_CANTOPEN|SQLITE_READONLY|42501)/, 'This user lacks permission.'],
  [/^ENOENT$/, 'There is no such file or folder.'],
  [/^(EEXIST|ENOTDIR)$/, 'That is a file, not a folder.'],
  [/^EISDIR$/, 'That is a folder, not a file.'],
  [/^(SQLITE_CORRUPT|SQLITE_NOTADB)/, DAMAGED],
  [/^SQLITE_BUSY/, 'Another program has locked the database.'],
  [/^EADDRINUSE$/, 'That port is already in use. Choose another with --port.'],
  [/^EADDRNOTAVAIL$/, 'That is not an address of this machine. Choose another with --host.'],
  [/^(ENOTFOUND|EAI_AGAIN|EDNS)$/, 'The host name was not found.'],
  [/^(ECONNREFUSED|EHOSTUNREACH|ENETUNREACH|ETIMEDOUT)$/, 'Nothing answers at that address.'],
  [/^(ECONNRESET|EPIPE|ECONNECTION)$/, 'The connection was lost.'],
  [/^(OUT_OF_TIME|57014|25P03)$/, 'It took too long, and was given up.'],
  [/^57P0[123]$/, 'PostgreSQL is stopping or starting.'],
  [/^(28P01|28000|EAUTH)$/, 'The user name or password was refused.'],
  [/^3D000$/, 'PostgreSQL has no database of that name.'],
  [/^(ESOCKET|ETLS)$/, 'Could not connect to the mail server. Check SMTP_URL and its certificate.'],
  [/^(EENVELOPE|EMESSAGE)$/, 'The mail server refused the message. Check MAIL_FROM.'],
  [/^ERR_INVALID_URL$/, 'It is not a valid URL. Percent-encode any / ? or # in the password.'],
];

/**
 * What is wrong around the server, in words for whoever runs it; undefined for any other error.
 * An error's own message can quote a password or a customer, and these never do.
 */
export const plainCauseOf = ({ code, message }) =>
  /^Could not locate the bindings file/.test(message)
    ? NOT_BUILT
    : PLAIN_CAUSES.find(([codes]) => codes.test(code))?.[1];

/** For `catch`: throws the error again, after saying what could not be done. */
export const failedTo = (action) => (cause) => {
  throw new Error(`Could not ${action}. ${plainCauseOf(cause) ?? cause.message}`, { cause });
};
