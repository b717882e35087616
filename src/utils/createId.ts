import {v4} from 'uuid';

/** Returns a random UUID. */
export function createId(): string {
  return v4();
}
