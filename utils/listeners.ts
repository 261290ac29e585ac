export class Listeners<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  /** Returns the way to stop listening. */
  add(listener: (event: Event) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  notify(event: Event): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}
