import type {Schemas} from '../api/types';
import {sumValues} from '../utils/sumValues';
import type {LocalAttempt} from './localAttempt';

/** A mock starts each section by itself after its instructions have shown for this long. */
export const INSTRUCTIONS_DURATION_MS = 60_000;

type TimedSection = Pick<Schemas['SectionView'], 'durationSeconds'>;

/** The state of a running test that stays on the device. Instants are epoch milliseconds. */
export interface RunnerSession {
  mode: Schemas['AttemptUpload']['mode'];
  /** One for each section; null for an untimed one. */
  sectionDurationsMs: (number | null)[];
  sectionIndex: number;
  pageIndex: number;
  phase: 'instructions' | 'questions' | 'finished';
  /** When the phase ends; null if it is untimed. */
  deadline: number | null;
  /** When the current question's own timer ends; null until that timer starts. */
  questionDeadline: number | null;
  /** The last instant at which the runner was open. A practice timer is paused from then on. */
  lastActiveAt: number;
  /** Whether the previous section ended because its timer expired. */
  hasTimedOut: boolean;
  flaggedQuestionIds: string[];
  /** The learner's notes on the current section. */
  notes: string;
  highlightedSentenceIdsByPart: Record<string, string[]>;
  /** How much of each recording a mock has played, by track id. */
  trackPositionsMs: Record<string, number>;
  endedTrackIds: string[];
  /** Questions whose first recording was cut short, which a mock lets the learner repeat once. */
  interruptedQuestionIds: string[];
}

export function createSession(
  mode: RunnerSession['mode'],
  sections: TimedSection[],
  now: number,
): RunnerSession {
  return {
    mode,
    sectionDurationsMs: sections.map(({durationSeconds}) =>
      durationSeconds === null ? null : durationSeconds * 1000,
    ),
    sectionIndex: 0,
    pageIndex: 0,
    phase: 'instructions',
    deadline: getInstructionsDeadline(mode, now),
    questionDeadline: null,
    lastActiveAt: now,
    hasTimedOut: false,
    flaggedQuestionIds: [],
    notes: '',
    highlightedSentenceIdsByPart: {},
    trackPositionsMs: {},
    endedTrackIds: [],
    interruptedQuestionIds: [],
  };
}

function getInstructionsDeadline(mode: RunnerSession['mode'], shownAt: number): number | null {
  return mode === 'mock' ? shownAt + INSTRUCTIONS_DURATION_MS : null;
}

export function enterQuestions(session: RunnerSession, startedAt: number): RunnerSession {
  const durationMs = session.sectionDurationsMs[session.sectionIndex] ?? null;
  const deadline = durationMs === null ? null : startedAt + durationMs;
  return {...session, phase: 'questions', deadline, hasTimedOut: false};
}

export function leaveSection(session: RunnerSession, endedAt: number): RunnerSession {
  const sectionIndex = session.sectionIndex + 1;
  if (sectionIndex >= session.sectionDurationsMs.length) {
    return {...session, phase: 'finished', deadline: null, questionDeadline: null};
  }
  return {
    ...session,
    sectionIndex,
    pageIndex: 0,
    phase: 'instructions',
    deadline: getInstructionsDeadline(session.mode, endedAt),
    questionDeadline: null,
    notes: '',
  };
}

/** Ends every phase that expired by `now`. Each next phase starts at the previous deadline. */
export function applyDeadlines(session: RunnerSession, now: number): RunnerSession {
  let current = session;
  while (current.deadline !== null && current.deadline <= now) {
    current =
      current.phase === 'instructions'
        ? enterQuestions(current, current.deadline)
        : {...leaveSection(current, current.deadline), hasTimedOut: true};
  }
  return {...current, lastActiveAt: now};
}

/** Accounts for the time since `lastActiveAt`, during which only a mock's timer ran. */
export function applyInactiveTime(session: RunnerSession, now: number): RunnerSession {
  const pausedMs = session.mode === 'practice' ? now - session.lastActiveAt : 0;
  const deadline = session.deadline === null ? null : session.deadline + pausedMs;
  return applyDeadlines({...session, deadline}, now);
}

/** The time left in the current section at `lastActiveAt`, or null if it is untimed. */
export function getSectionRemainingMs(session: RunnerSession): number | null {
  if (session.phase === 'instructions') {
    return session.sectionDurationsMs[session.sectionIndex] ?? null;
  }
  return session.deadline === null ? null : session.deadline - session.lastActiveAt;
}

/** The time left in the current and all later sections at `lastActiveAt`. */
export function getTestRemainingMs(session: RunnerSession): number {
  const laterDurationsMs = session.sectionDurationsMs.slice(session.sectionIndex + 1);
  return sumValues(
    [getSectionRemainingMs(session), ...laterDurationsMs].map(durationMs => durationMs ?? 0),
  );
}

export function getPosition(session: RunnerSession): Schemas['AttemptPosition'] {
  const remainingMs = getSectionRemainingMs(session);
  return {
    sectionIndex: session.sectionIndex,
    pageIndex: session.pageIndex,
    remainingSeconds: remainingMs === null ? null : Math.ceil(remainingMs / 1000),
  };
}

/**
 * Returns the session with which `attempt` continues: the stored one, unless this phone has none or
 * another phone has reported a later section.
 */
export function resolveSession(
  storedSession: RunnerSession | undefined,
  {
    mode,
    position,
    startedAt,
    updatedAt,
  }: Pick<LocalAttempt, 'mode' | 'position' | 'startedAt' | 'updatedAt'>,
  sections: TimedSection[],
): RunnerSession {
  const session = storedSession ?? createSession(mode, sections, Date.parse(startedAt));
  if (position === null || (storedSession && storedSession.sectionIndex >= position.sectionIndex)) {
    return session;
  }
  const {sectionIndex, pageIndex, remainingSeconds} = position;
  const lastActiveAt = Date.parse(updatedAt);
  const deadline = remainingSeconds === null ? null : lastActiveAt + remainingSeconds * 1000;
  return {
    ...session,
    sectionIndex,
    pageIndex,
    phase: 'questions',
    deadline,
    questionDeadline: null,
    lastActiveAt,
  };
}
