import {deleteItem, getItem, setItem} from 'react-native-sensitive-info';

import type {SecureStore} from '../SecureStore';

// The library's default access control prompts for biometrics on every read.
const OPTIONS = {service: 'com.speakbound.app', accessControl: 'none'} as const;

export class NativeSecureStore implements SecureStore {
  async getItem(key: string): Promise<string | null> {
    return (await getItem(key, OPTIONS))?.value ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    await setItem(key, value, OPTIONS);
  }

  async removeItem(key: string): Promise<void> {
    await deleteItem(key, OPTIONS);
  }
}
