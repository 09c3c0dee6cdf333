/** Prints the cause without a stack trace. A refused connection to several addresses has only a code. */
export function exitWithError(error: NodeJS.ErrnoException): never {
  console.error(error.message || error.code);
  process.exit(1);
}
