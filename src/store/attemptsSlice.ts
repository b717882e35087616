import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Schemas} from '../api/types';
import type {Recording} from '../services/AudioRecorder';
import {createId} from '../utils/createId';
import {
  createLocalAttempt,
  createLocalResponse,
  formatLocalDate,
  isSubmissionUnsent,
  type LocalAttempt,
  type LocalResponse,
  mergeResult,
  type ServerAttempt,
} from './localAttempt';

export type Answer = Partial<Pick<LocalResponse, 'choice' | 'blankTexts' | 'text'>>;

interface StartInput {
  item: Schemas['ItemDetail'];
  mode: LocalAttempt['mode'];
}

interface AnswerInput {
  attemptId: string;
  questionId: string;
  answer: Answer;
}

interface RecordingInput {
  attemptId: string;
  questionId: string;
  recording: Recording;
  referenceText?: string | null;
  followUpIndex?: number | null;
}

interface PositionInput {
  attemptId: string;
  position: Schemas['AttemptPosition'];
}

interface ImportInput {
  result: Schemas['AttemptResult'];
  item: Schemas['ItemDetail'];
}

type AttemptsState = Record<string, LocalAttempt>;

const initialState: AttemptsState = {};

function findLatestResponse(responses: LocalResponse[]): LocalResponse | undefined {
  return [...responses].sort((first, second) => second.version - first.version)[0];
}

/** Each change made here also queues the attempt for sending: see `syncQueueSlice`. */
export const attemptsSlice = createSlice({
  name: 'attempts',
  initialState,
  reducers: create => ({
    startAttempt: create.preparedReducer(
      (input: StartInput) => ({
        payload: {...input, attemptId: createId(), startedAt: new Date().toISOString()},
      }),
      (attempts, {payload: {attemptId, item, mode, startedAt}}) => {
        const {id: itemId, revisionId} = item;
        attempts[attemptId] = createLocalAttempt({
          id: attemptId,
          itemId,
          revisionId,
          mode,
          startedAt,
        });
      },
    ),

    saveAnswer: create.preparedReducer(
      (input: AnswerInput) => ({payload: {...input, newResponseId: createId()}}),
      (attempts, {payload: {attemptId, questionId, answer, newResponseId}}) => {
        const attempt = attempts[attemptId];
        if (attempt?.submittedAt !== null) {
          return;
        }
        const previous =
          attempt.answers[questionId] ?? createLocalResponse(newResponseId, questionId);
        const version = previous.version + 1;
        attempt.answers[questionId] = {...previous, ...answer, version, isConfirmed: false};
        attempt.version += 1;
      },
    ),

    /** Adds a response, also after submission. The attempt now owns the recording's file. */
    saveRecording: create.preparedReducer(
      (input: RecordingInput) => ({
        payload: {...input, responseId: createId(), recordedAt: new Date().toISOString()},
      }),
      (attempts, {payload}) => {
        const attempt = attempts[payload.attemptId];
        if (attempt === undefined) {
          return;
        }
        const previous = findLatestResponse(
          attempt.recordings.filter(({questionId}) => questionId === payload.questionId),
        );
        attempt.recordings.push({
          ...createLocalResponse(payload.responseId, payload.questionId),
          version: (previous?.version ?? 0) + 1,
          hasRecording: true,
          isAfterSubmission: attempt.submittedAt !== null,
          recording: payload.recording,
          referenceText: payload.referenceText ?? null,
          followUpIndex: payload.followUpIndex ?? null,
        });
        if (!isSubmissionUnsent(attempt)) {
          attempt.localDate = formatLocalDate(payload.recordedAt);
        }
        attempt.version += 1;
      },
    ),

    setPosition: create.reducer((attempts, {payload}: PayloadAction<PositionInput>) => {
      const attempt = attempts[payload.attemptId];
      if (attempt !== undefined) {
        attempt.position = payload.position;
        attempt.version += 1;
      }
    }),

    submitAttempt: create.preparedReducer(
      (input: {attemptId: string; submittedAt?: string}) => ({
        payload: {...input, submittedAt: input.submittedAt ?? new Date().toISOString()},
      }),
      (attempts, {payload: {attemptId, submittedAt}}) => {
        const attempt = attempts[attemptId];
        if (attempt?.submittedAt === null) {
          attempt.submittedAt = submittedAt;
          attempt.localDate = formatLocalDate(submittedAt);
          attempt.version += 1;
        }
      },
    ),

    /** Creates the local copy of an attempt that exists only on the server. */
    importAttempt: create.reducer((attempts, {payload: {result}}: PayloadAction<ImportInput>) => {
      const attempt = (attempts[result.id] ??= {...createLocalAttempt(result), version: 0});
      mergeResult(attempt, result);
    }),

    mergeAttempt: create.reducer((attempts, {payload}: PayloadAction<ServerAttempt>) => {
      const attempt = attempts[payload.id];
      if (attempt !== undefined) {
        mergeResult(attempt, payload);
      }
    }),

    removeAttempt: create.reducer((attempts, {payload}: PayloadAction<{attemptId: string}>) => {
      delete attempts[payload.attemptId];
    }),
  }),
  selectors: {
    selectAttempt: (attempts, attemptId: string) => attempts[attemptId],
    selectAnswer: (attempts, attemptId: string, questionId: string) =>
      attempts[attemptId]?.answers[questionId],
    /** Ignores read-aloud practice and answers to follow-up questions. */
    selectLatestRecording: (attempts, attemptId: string, questionId: string) =>
      findLatestResponse(
        (attempts[attemptId]?.recordings ?? []).filter(
          response =>
            response.questionId === questionId &&
            response.referenceText === null &&
            response.followUpIndex === null,
        ),
      ),
    /** Unsubmitted attempts, newest first. */
    selectOpenAttempts: createSelector([(attempts: AttemptsState) => attempts], attempts =>
      Object.values(attempts)
        .filter(attempt => attempt.submittedAt === null)
        .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt)),
    ),
  },
});

export const {
  startAttempt,
  saveAnswer,
  saveRecording,
  setPosition,
  submitAttempt,
  importAttempt,
  mergeAttempt,
  removeAttempt,
} = attemptsSlice.actions;
export const {selectAttempt, selectAnswer, selectLatestRecording, selectOpenAttempts} =
  attemptsSlice.selectors;
