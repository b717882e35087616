/** Slices by name, as read from storage. A partition holds device slices or account slices. */
export type StoredState = Record<string, Record<string, unknown>>;

export type Migration = (state: StoredState) => StoredState;

/**
 * `MIGRATIONS[n]` converts a partition from version `n` to version `n + 1`. Append one whenever a
 * stored value changes shape. A new top-level field needs none, because it takes its initial value.
 */
export const MIGRATIONS: readonly Migration[] = [];
