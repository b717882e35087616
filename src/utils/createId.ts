import {v4} from 'uuid';

/** Returns a random UUID. On a phone, the entry file installs `crypto.getRandomValues`. */
export function createId(): string {
  return v4();
}
