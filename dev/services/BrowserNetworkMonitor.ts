import type {NetworkMonitor} from '../../src/services/NetworkMonitor';

const OFFLINE_PROBE_INTERVAL_MS = 2000;

export class BrowserNetworkMonitor implements NetworkMonitor {
  private readonly healthUrl: string;
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private isOnline = navigator.onLine;

  constructor(apiBaseUrl: string) {
    this.healthUrl = `${apiBaseUrl}/health`;
    window.addEventListener('offline', () => this.setOnline(false));
    window.addEventListener('online', () => this.checkConnection());
    setInterval(() => {
      if (!this.isOnline) {
        this.checkConnection();
      }
    }, OFFLINE_PROBE_INTERVAL_MS);
  }

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  checkConnection(): void {
    fetch(this.healthUrl, {cache: 'no-store'}).then(
      response => this.setOnline(response.ok),
      () => this.setOnline(false),
    );
  }

  private setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}
