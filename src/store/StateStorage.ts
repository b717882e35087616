import type {KeyValueStore} from '../services/KeyValueStore';
import {type Migration, MIGRATIONS, type StoredState} from './migrations';
import {readRows} from './storageRows';

type Slices = Record<string, object>;

/**
 * Stores Redux slices with one row per top-level field, under the key `<partition><slice>/<field>`.
 *
 * A keystroke therefore rewrites one attempt, not the whole state; no row approaches Android's
 * 2 MB limit; and the rows that one action sets, such as an answer and its queue entry, share a
 * transaction. redux-persist offers either separate rows or one transaction, but not both.
 */
export class StateStorage {
  private readonly keyValueStore: KeyValueStore;
  private readonly migrations: readonly Migration[];
  /** Unwritten values by key. `undefined` marks a row to remove. */
  private pendingRows = new Map<string, unknown>();
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(keyValueStore: KeyValueStore, migrations: readonly Migration[] = MIGRATIONS) {
    this.keyValueStore = keyValueStore;
    this.migrations = migrations;
  }

  /** Reads a partition and migrates it to the current version. */
  async loadPartition(partition: string): Promise<StoredState> {
    const storedState: StoredState = {};
    for (const [key, value] of await readRows(this.keyValueStore, partition)) {
      const [sliceName = '', ...fieldSegments] = key.slice(partition.length).split('/');
      (storedState[sliceName] ??= {})[fieldSegments.join('/')] = JSON.parse(value);
    }

    const {metadata, ...slices} = storedState;
    const storedVersion = Number(metadata?.version ?? this.migrations.length);
    const migratedSlices = this.migrations
      .slice(storedVersion)
      .reduce((state, migrate) => migrate(state), slices);
    const version = Math.max(storedVersion, this.migrations.length);
    this.stageChanges(partition, storedState, {...migratedSlices, metadata: {version}});
    return migratedSlices;
  }

  /** Marks the fields that differ between two states for the next `flushChanges`. */
  stageChanges(partition: string, previousSlices: Slices, nextSlices: Slices): void {
    for (const sliceName of Object.keys({...previousSlices, ...nextSlices})) {
      if (previousSlices[sliceName] === nextSlices[sliceName]) {
        continue;
      }
      const previous: Record<string, unknown> = {...previousSlices[sliceName]};
      const next: Record<string, unknown> = {...nextSlices[sliceName]};
      for (const field of Object.keys({...previous, ...next})) {
        if (previous[field] !== next[field]) {
          this.pendingRows.set(`${partition}${sliceName}/${field}`, next[field]);
        }
      }
    }
  }

  /** Resolves when every staged row is on disk. After a failure the rows stay staged. */
  flushChanges(): Promise<void> {
    const writeRows = () => this.writePendingRows();
    this.lastWrite = this.lastWrite.then(writeRows, writeRows);
    return this.lastWrite;
  }

  private async writePendingRows(): Promise<void> {
    const rows = [...this.pendingRows];
    this.pendingRows.clear();
    const changedRows = rows.filter(([, value]) => value !== undefined);
    const removedKeys = rows.filter(([, value]) => value === undefined).map(([key]) => key);
    try {
      if (changedRows.length > 0) {
        await this.keyValueStore.setMany(
          Object.fromEntries(changedRows.map(([key, value]) => [key, JSON.stringify(value)])),
        );
      }
      if (removedKeys.length > 0) {
        await this.keyValueStore.removeMany(removedKeys);
      }
    } catch (error) {
      this.pendingRows = new Map([...rows, ...this.pendingRows]);
      throw error;
    }
  }
}
