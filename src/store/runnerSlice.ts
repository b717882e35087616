import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {toggleValue} from '../utils/toggleValue';
import {removeAttempt} from './attemptsSlice';
import {
  applyDeadlines,
  applyInactiveTime,
  enterQuestions,
  leaveSection,
  type RunnerSession,
} from './runnerSession';

/** Sessions by attempt id. */
type RunnerState = Record<string, RunnerSession>;

const initialState: RunnerState = {};

/** Builds a reducer for one session. An action for a removed session is ignored. */
function createSessionReducer<Payload>(
  getChanges: (session: RunnerSession, payload: Payload) => Partial<RunnerSession>,
) {
  return (sessions: RunnerState, {payload}: PayloadAction<Payload & {attemptId: string}>) => {
    const session = sessions[payload.attemptId];
    if (session) {
      Object.assign(session, getChanges(session, payload));
    }
  };
}

export const runnerSlice = createSlice({
  name: 'runner',
  initialState,
  reducers: {
    addRunnerSession(
      sessions,
      {payload}: PayloadAction<{attemptId: string; session: RunnerSession}>,
    ) {
      sessions[payload.attemptId] = payload.session;
    },
    removeRunnerSession(sessions, {payload}: PayloadAction<{attemptId: string}>) {
      delete sessions[payload.attemptId];
    },
    resumeTimer: createSessionReducer<{now: number}>((session, {now}) =>
      applyInactiveTime(session, now),
    ),
    advanceTimer: createSessionReducer<{now: number}>((session, {now}) =>
      applyDeadlines(session, now),
    ),
    startSection: createSessionReducer<{now: number}>((session, {now}) =>
      session.phase === 'instructions' ? {...enterQuestions(session, now), lastActiveAt: now} : {},
    ),
    finishSection: createSessionReducer<{now: number}>((session, {now}) =>
      session.phase === 'questions' ? {...leaveSection(session, now), lastActiveAt: now} : {},
    ),
    openPage: createSessionReducer<{pageIndex: number}>((session, {pageIndex}) =>
      pageIndex === session.pageIndex ? {} : {pageIndex, questionDeadline: null},
    ),
    startQuestionTimer: createSessionReducer<{deadline: number}>((session, {deadline}) => ({
      questionDeadline: session.questionDeadline ?? deadline,
    })),
    toggleFlag: createSessionReducer<{questionId: string}>((session, {questionId}) => ({
      flaggedQuestionIds: toggleValue(session.flaggedQuestionIds, questionId),
    })),
    setNotes: createSessionReducer<{notes: string}>((_session, {notes}) => ({notes})),
    toggleHighlight: createSessionReducer<{partId: string; sentenceId: string}>(
      ({highlightedSentenceIdsByPart: idsByPart}, {partId, sentenceId}) => ({
        highlightedSentenceIdsByPart: {
          ...idsByPart,
          [partId]: toggleValue(idsByPart[partId] ?? [], sentenceId),
        },
      }),
    ),
    saveTrackPosition: createSessionReducer<{trackId: string; positionMs: number}>(
      (session, {trackId, positionMs}) => ({
        trackPositionsMs: {...session.trackPositionsMs, [trackId]: positionMs},
      }),
    ),
    finishTrack: createSessionReducer<{trackId: string}>((session, {trackId}) => ({
      endedTrackIds: [...session.endedTrackIds, trackId],
    })),
    markInterrupted: createSessionReducer<{questionId: string}>((session, {questionId}) => ({
      interruptedQuestionIds: [...session.interruptedQuestionIds, questionId],
    })),
  },
  extraReducers: builder => {
    builder.addCase(removeAttempt, (sessions, {payload}) => {
      delete sessions[payload.attemptId];
    });
  },
  selectors: {
    selectRunnerSession: (sessions, attemptId: string): RunnerSession | undefined =>
      sessions[attemptId],
  },
});

export const {
  addRunnerSession,
  advanceTimer,
  finishSection,
  finishTrack,
  markInterrupted,
  openPage,
  removeRunnerSession,
  resumeTimer,
  saveTrackPosition,
  setNotes,
  startQuestionTimer,
  startSection,
  toggleFlag,
  toggleHighlight,
} = runnerSlice.actions;
export const {selectRunnerSession} = runnerSlice.selectors;
