// A browser keeps no copy on disk: what the pickers give is an object URL.

export function discardPlainFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

export async function takePlainFile(uri: string): Promise<Uint8Array> {
  try {
    return new Uint8Array(await (await fetch(uri)).arrayBuffer());
  } finally {
    discardPlainFile(uri);
  }
}

export function sweepPlainFiles(): void {}
