/** For libraries that throw on bad input, where bad input is an expected answer. */
export function orNull<Result>(attempt: () => Result): Result | null {
  try {
    return attempt();
  } catch {
    return null;
  }
}
