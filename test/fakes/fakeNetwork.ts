import type { NetworkMonitor } from '@/services';
import { createEmitter } from '@/services/subscription';

export class FakeNetwork implements NetworkMonitor {
  isConnected = true;

  private readonly events = createEmitter<boolean>();

  subscribe = this.events.subscribe;

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.events.emit(isOnline);
  }
}
