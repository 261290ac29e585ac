/** Passes on a body of this size. Any other fails before its last byte, so that no store ever completes it. */
export async function* exactly(
  size: number,
  body: AsyncIterable<Uint8Array>,
  failure: (received: number) => Error,
): AsyncGenerator<Uint8Array> {
  let received = 0;
  let last: Uint8Array | undefined;
  try {
    for await (const chunk of body) {
      received += chunk.length;
      if (received > size) break;
      if (received < size) yield chunk;
      else last = chunk;
    }
  } catch {
    throw failure(received);
  }
  if (!last || received !== size) throw failure(received);
  yield last;
}
