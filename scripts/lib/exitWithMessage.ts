/** Reports a problem with the developer's setup in one line, without a stack trace. */
export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}
