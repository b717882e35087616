import {createAction} from '@reduxjs/toolkit';

import type {Schemas} from '../api/types';
import {createId} from '../utils/createId';

/** The API's limit for each list in a `CardUpload`. */
export const MAX_UPLOAD_LIST_LENGTH = 100;

interface ChangeStamp {
  changeId: string;
  changedAt: string;
}

/** The sync fields of a card's progress or of a saved word. */
export interface SyncedRecord extends ChangeStamp {
  cardId: string;
  /** The server prefers this change to these, whatever the device clock says. */
  replacedChangeIds: string[];
  /** The highest sequence that the server has reported for this record. */
  sequence: number;
  isUnsent: boolean;
}

/** Carries a pulled page, or the response to `upload`. */
export const receiveCardStates = createAction<
  Schemas['CardStates'] & {nextSince?: number; upload?: Schemas['CardUpload']}
>('cards/receiveCardStates');

export function addChangeStamp<Input>(input: Input): {payload: Input & ChangeStamp} {
  return {payload: {...input, changeId: createId(), changedAt: new Date().toISOString()}};
}

export function createUnsentRecord(
  {cardId, changeId, changedAt}: ChangeStamp & {cardId: string},
  previous: SyncedRecord | undefined,
): SyncedRecord {
  const changeIds = previous ? [...previous.replacedChangeIds, previous.changeId] : [];
  return {
    cardId,
    changeId,
    changedAt,
    replacedChangeIds: changeIds.slice(-MAX_UPLOAD_LIST_LENGTH),
    sequence: previous?.sequence ?? 0,
    isUnsent: true,
  };
}

/** Stores the server's records, except over a newer one or a change that it has not judged. */
export function mergeServerRecords<Value extends SyncedRecord>(
  records: Record<string, Value>,
  serverRecords: NoInfer<Value>[],
  sentChanges: Pick<SyncedRecord, 'cardId' | 'changeId'>[] = [],
): void {
  const sentChangeIds = new Set(sentChanges.map(({changeId}) => changeId));
  for (const serverRecord of serverRecords) {
    const record = records[serverRecord.cardId];
    if (record?.isUnsent && !sentChangeIds.has(record.changeId)) {
      record.sequence = Math.max(record.sequence, serverRecord.sequence);
    } else if (serverRecord.sequence >= (record?.sequence ?? 0)) {
      records[serverRecord.cardId] = serverRecord;
    }
  }

  // The response omits a card that does not exist, which would otherwise be sent for ever.
  const knownCardIds = new Set(serverRecords.map(({cardId}) => cardId));
  sentChanges
    .filter(({cardId}) => !knownCardIds.has(cardId))
    .forEach(({cardId}) => delete records[cardId]);
}
