import type {SecureStore} from '../../src/services/SecureStore';

/** A browser has no keychain, so the preview stores secrets unencrypted. */
export class BrowserSecureStore implements SecureStore {
  async getItem(key: string): Promise<string | null> {
    return localStorage.getItem(key);
  }

  async setItem(key: string, value: string): Promise<void> {
    localStorage.setItem(key, value);
  }

  async removeItem(key: string): Promise<void> {
    localStorage.removeItem(key);
  }
}
