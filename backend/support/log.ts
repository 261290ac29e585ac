export type Log = { fault(where: string, error: unknown): void };

/** Libraries wrap the error that says what happened. */
export function rootCause(error: unknown): Error & { code?: unknown } {
  if (!(error instanceof Error)) return new Error('Something other than an error was thrown.');
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

/** Error messages quote queries, addresses and tokens, so only an error's kind and place are written. */
export function createLog(write: (line: string) => void): Log {
  return {
    fault(where, error) {
      const { name, code, message, stack = '' } = rootCause(error);
      const frames = stack.replace(message, '').match(/(?<=^ {4}at ).+/gm) ?? [];
      write(JSON.stringify({ time: new Date(), where, error: name, code, at: frames.slice(0, 4) }));
    },
  };
}
