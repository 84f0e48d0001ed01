import type { Unsubscribe } from './device';

export class ListenerSet<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  subscribe(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  notify(value: Value): void {
    for (const listener of this.listeners) listener(value);
  }
}
