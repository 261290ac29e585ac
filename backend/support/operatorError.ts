import { rootCause } from './log';
import { Refused } from './refusal';

/** Something that the operator can put right. */
export class OperatorError extends Error {}

export function describeFailure(error: unknown): string {
  if (error instanceof Refused) return error.refusal.message;
  const { message, code } = rootCause(error);
  return message || String(code);
}

/** Turns a failure to start into a message that names the setting to look at. */
export function blame(setting: string): (error: unknown) => never {
  return (error) => {
    throw error instanceof OperatorError
      ? error
      : new OperatorError(`Check ${setting}: ${describeFailure(error)}`);
  };
}
