import {createSelector, createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';

import {
  removeAttempt,
  saveAnswer,
  saveRecording,
  startAttempt,
  submitAttempt,
  setPosition,
} from './attemptsSlice';
import {reviewCard, undoReview} from './cardProgressSlice';
import {removeWord, saveWord} from './savedWordsSlice';

/** Each kind has a sender in `src/sync/senders.ts` and a label in the `offline` namespace. */
export type SyncEntryKind = 'attempt' | 'recording' | 'cards';

/** Names data to send. The sender reads the data itself, so repeated changes share one entry. */
interface SyncRequest {
  kind: SyncEntryKind;
  resourceId: string;
  /** Entries of one group are sent one at a time, in order. Groups are independent. */
  groupId: string;
  /** An urgent entry is sent at once. Others wait a few seconds, to batch rapid changes. */
  isUrgent: boolean;
}

export interface SyncEntry extends SyncRequest {
  id: string;
  sequence: number;
  /** Counts requests, which shows whether the data changed while it was being sent. */
  version: number;
  failureCount: number;
  /** The error code of a permanent refusal. Such an entry waits for the learner. */
  refusalCode: string | null;
}

type SyncQueueState = Record<string, SyncEntry>;

const initialState: SyncQueueState = {};

function getEntryId(kind: SyncEntryKind, resourceId: string): string {
  return `${kind}:${resourceId}`;
}

function addRequest(queue: SyncQueueState, request: SyncRequest): void {
  const id = getEntryId(request.kind, request.resourceId);
  const entry = queue[id];
  if (entry === undefined) {
    const sequence = Math.max(0, ...Object.values(queue).map(other => other.sequence)) + 1;
    queue[id] = {...request, id, sequence, version: 1, failureCount: 0, refusalCode: null};
  } else {
    entry.version += 1;
    entry.isUrgent ||= request.isUrgent;
    entry.refusalCode = null;
  }
}

function addAttemptRequest(queue: SyncQueueState, attemptId: string, isUrgent: boolean): void {
  addRequest(queue, {kind: 'attempt', resourceId: attemptId, groupId: attemptId, isUrgent});
}

function listGroupEntries(queue: SyncQueueState, groupId: string): SyncEntry[] {
  return Object.values(queue).filter(entry => entry.groupId === groupId);
}

export const syncQueueSlice = createSlice({
  name: 'syncQueue',
  initialState,
  reducers: {
    /** Dispatch in the same tick as the change, so that both reach the disk in one transaction. */
    enqueueEntry(queue, {payload}: PayloadAction<SyncRequest>) {
      addRequest(queue, payload);
    },
    completeEntry(queue, {payload}: PayloadAction<Pick<SyncEntry, 'id' | 'version'>>) {
      const entry = queue[payload.id];
      if (entry?.version === payload.version) {
        delete queue[payload.id];
      } else if (entry !== undefined) {
        entry.failureCount = 0;
      }
    },
    failEntry(queue, {payload}: PayloadAction<Pick<SyncEntry, 'id' | 'version' | 'refusalCode'>>) {
      const entry = queue[payload.id];
      if (entry !== undefined) {
        entry.failureCount += 1;
        // The server has not seen changes made during the request, so it has not refused them.
        entry.refusalCode = entry.version === payload.version ? payload.refusalCode : null;
      }
    },
    /** Sends the group's entries now, including refused ones. */
    retryGroup(queue, {payload: groupId}: PayloadAction<string>) {
      for (const entry of listGroupEntries(queue, groupId)) {
        Object.assign(entry, {failureCount: 0, refusalCode: null, isUrgent: true});
      }
    },
    discardRefusedEntries(queue, {payload: groupId}: PayloadAction<string>) {
      listGroupEntries(queue, groupId)
        .filter(entry => entry.refusalCode !== null)
        .forEach(entry => delete queue[entry.id]);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(saveRecording, (queue, {payload: {attemptId, responseId}}) => {
        // The attempt goes first, because it creates the response that receives the audio.
        addAttemptRequest(queue, attemptId, true);
        addRequest(queue, {
          kind: 'recording',
          resourceId: responseId,
          groupId: attemptId,
          isUrgent: true,
        });
      })
      .addCase(submitAttempt, (queue, {payload}) =>
        addAttemptRequest(queue, payload.attemptId, true),
      )
      .addCase(removeAttempt, (queue, {payload}) => {
        listGroupEntries(queue, payload.attemptId).forEach(entry => delete queue[entry.id]);
      })
      .addMatcher(isAnyOf(startAttempt, saveAnswer, setPosition), (queue, {payload}) =>
        addAttemptRequest(queue, payload.attemptId, false),
      )
      .addMatcher(isAnyOf(reviewCard, undoReview, saveWord, removeWord), queue =>
        addRequest(queue, {kind: 'cards', resourceId: 'all', groupId: 'cards', isUrgent: false}),
      );
  },
  selectors: {
    selectSyncEntry: (queue, kind: SyncEntryKind, resourceId: string) =>
      queue[getEntryId(kind, resourceId)],
    /** All entries, oldest first. */
    selectSyncEntries: createSelector([(queue: SyncQueueState) => queue], queue =>
      Object.values(queue).sort((first, second) => first.sequence - second.sequence),
    ),
    selectGroupEntries: createSelector(
      [(queue: SyncQueueState) => queue, (_: SyncQueueState, groupId: string) => groupId],
      listGroupEntries,
    ),
  },
});

export const {enqueueEntry, completeEntry, failEntry, retryGroup, discardRefusedEntries} =
  syncQueueSlice.actions;
export const {selectSyncEntry, selectSyncEntries, selectGroupEntries} = syncQueueSlice.selectors;
