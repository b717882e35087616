import type {SyncEntryKind} from '../store/syncQueueSlice';
import {sendAttempt, sendRecording} from './attemptSenders';
import {sendCards} from './cardSender';
import type {Sender} from './SyncContext';

export const SENDERS: Record<SyncEntryKind, Sender> = {
  attempt: sendAttempt,
  recording: sendRecording,
  cards: sendCards,
};
