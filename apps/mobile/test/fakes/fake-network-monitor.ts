import { createNanoEvents } from 'nanoevents';
import type { NetworkMonitor } from '../../src/services/device/network-monitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  private isConnected = true;
  private readonly emitter = createNanoEvents<{ change: (isOnline: boolean) => void }>();

  setOnline(isOnline: boolean) {
    this.isConnected = isOnline;
    this.emitter.emit('change', isOnline);
  }

  async isOnline() {
    return this.isConnected;
  }

  subscribe(listener: (isOnline: boolean) => void) {
    return this.emitter.on('change', listener);
  }
}
