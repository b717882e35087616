import {replaceEqualDeep} from '@tanstack/react-query';
import {lightFormat} from 'date-fns/lightFormat';

import type {Schemas} from '../api/types';
import type {Recording} from '../services/AudioRecorder';

type ResponseBody = Schemas['ResponseBody'];

export interface LocalResponse extends ResponseBody {
  /** The audio file, if this phone recorded it. */
  recording?: Recording;
  isAfterSubmission?: boolean;
  /** Whether the server has acknowledged this version of the response. */
  isConfirmed: boolean;
}

/** The phone's copy of an attempt. */
export interface LocalAttempt {
  id: string;
  itemId: string;
  revisionId: string;
  mode: Schemas['AttemptUpload']['mode'];
  /** Counts changes. The server orders requests by this number, never by the device clock. */
  version: number;
  /** Whether the server has stored any version of the attempt. */
  isOnServer: boolean;
  startedAt: string;
  /** When the server last stored a change. */
  updatedAt: string;
  submittedAt: string | null;
  isSubmissionConfirmed: boolean;
  /** The date of the latest start, submission or recording, in the phone's time zone. */
  localDate: string;
  /** Lets another phone resume the attempt. */
  position: Schemas['AttemptPosition'] | null;
  /** Chosen and typed answers by question id. */
  answers: Record<string, LocalResponse>;
  /** Spoken answers, oldest first. A question can have several. */
  recordings: LocalResponse[];
}

/** The server's state of an attempt, with any subset of its responses. */
export type ServerAttempt = Schemas['AttemptSummary'] & {responses: ResponseBody[]};

type AttemptIdentity = Pick<LocalAttempt, 'id' | 'itemId' | 'revisionId' | 'mode' | 'startedAt'>;

export function formatLocalDate(instant: string): string {
  return lightFormat(new Date(instant), 'yyyy-MM-dd');
}

export function createLocalAttempt(identity: AttemptIdentity): LocalAttempt {
  const {id, itemId, revisionId, mode, startedAt} = identity;
  return {
    id,
    itemId,
    revisionId,
    mode,
    version: 1,
    isOnServer: false,
    startedAt,
    updatedAt: startedAt,
    submittedAt: null,
    isSubmissionConfirmed: false,
    localDate: formatLocalDate(startedAt),
    position: null,
    answers: {},
    recordings: [],
  };
}

export function createLocalResponse(id: string, questionId: string): LocalResponse {
  return {
    id,
    questionId,
    version: 0,
    choice: null,
    blankTexts: null,
    text: null,
    hasRecording: false,
    referenceText: null,
    followUpIndex: null,
    isConfirmed: false,
  };
}

export function isSubmissionUnsent(attempt: LocalAttempt): boolean {
  return attempt.submittedAt !== null && !attempt.isSubmissionConfirmed;
}

/**
 * A submission carries exactly the responses that the learner submitted, so that a later recording
 * cannot count in a mock's score. Any other request carries those that the server lacks.
 */
function listResponsesToSend(attempt: LocalAttempt): LocalResponse[] {
  const responses = [...Object.values(attempt.answers), ...attempt.recordings];
  return isSubmissionUnsent(attempt)
    ? responses.filter(response => !response.isAfterSubmission)
    : responses.filter(response => !response.isConfirmed);
}

/** Builds the body of `PUT /attempts/:id`. */
export function createAttemptUpload(attempt: LocalAttempt, now: Date): Schemas['AttemptUpload'] {
  const {itemId, revisionId, mode, version, startedAt, submittedAt, localDate, position} = attempt;
  return {
    itemId,
    revisionId,
    mode,
    version,
    startedAt,
    submittedAt,
    localDate,
    sentAt: now.toISOString(),
    position,
    responses: listResponsesToSend(attempt).map(
      ({recording, isAfterSubmission, isConfirmed, ...body}) => body,
    ),
  };
}

function mergeResponse(attempt: LocalAttempt, response: ResponseBody): void {
  const confirmedResponse = {...response, isConfirmed: true};
  if (response.hasRecording) {
    const localResponse = attempt.recordings.find(({id}) => id === response.id);
    if (localResponse === undefined) {
      attempt.recordings.push(confirmedResponse);
    } else {
      localResponse.isConfirmed = true;
    }
    return;
  }
  const localAnswer = attempt.answers[response.questionId];
  if (localAnswer === undefined || response.version >= localAnswer.version) {
    // An unchanged answer keeps its identity, so that its question does not render again.
    attempt.answers[response.questionId] = replaceEqualDeep(localAnswer, confirmedResponse);
  }
}

/** Updates `attempt` in place. Only newer values are taken, so an outdated `result` is harmless. */
export function mergeResult(attempt: LocalAttempt, result: ServerAttempt): void {
  result.responses.forEach(response => mergeResponse(attempt, response));
  if (result.version > attempt.version) {
    attempt.position = result.position;
  }
  if (result.version >= attempt.version) {
    attempt.version = result.version;
    attempt.updatedAt = result.updatedAt;
  }
  attempt.submittedAt ??= result.submittedAt;
  attempt.isSubmissionConfirmed ||= result.submittedAt !== null;
  attempt.isOnServer = true;
}
