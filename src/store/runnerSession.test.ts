import {
  applyDeadlines,
  applyInactiveTime,
  createSession,
  enterQuestions,
  getPosition,
  getSectionRemainingMs,
  getTestRemainingMs,
  INSTRUCTIONS_DURATION_MS,
  leaveSection,
  resolveSession,
} from './runnerSession';

const MINUTE = 60_000;
const SECTIONS = [{durationSeconds: 600}, {durationSeconds: 1200}, {durationSeconds: 300}];

function createRunningSession(mode, sections = SECTIONS) {
  return enterQuestions(createSession(mode, sections, 0), 0);
}

function createAttempt(position) {
  return {
    mode: 'practice',
    position,
    startedAt: new Date(0).toISOString(),
    updatedAt: new Date(MINUTE).toISOString(),
  };
}

test('a section continues until its deadline', () => {
  expect(applyDeadlines(createRunningSession('mock'), 10 * MINUTE - 1)).toMatchObject({
    sectionIndex: 0,
    phase: 'questions',
  });
});

test('the deadline opens the instructions of the next section', () => {
  expect(applyDeadlines(createRunningSession('mock'), 10 * MINUTE)).toMatchObject({
    sectionIndex: 1,
    phase: 'instructions',
    hasTimedOut: true,
  });
});

test('a mock starts a section when its instructions time out', () => {
  expect(applyDeadlines(createSession('mock', SECTIONS, 0), INSTRUCTIONS_DURATION_MS).phase).toBe(
    'questions',
  );
});

test('practice instructions have no timeout', () => {
  expect(applyDeadlines(createSession('practice', SECTIONS, 0), 60 * MINUTE).phase).toBe(
    'instructions',
  );
});

test('a closed mock runs through several sections', () => {
  const session = applyInactiveTime(createRunningSession('mock'), 33 * MINUTE);

  expect(getPosition(session)).toEqual({sectionIndex: 2, pageIndex: 0, remainingSeconds: 240});
});

test('a mock that stays closed past its last deadline is finished', () => {
  expect(applyInactiveTime(createRunningSession('mock'), 37 * MINUTE).phase).toBe('finished');
});

test('a practice timer does not run while the runner is closed', () => {
  const closedSession = applyDeadlines(createRunningSession('practice'), 4 * MINUTE);

  expect(getSectionRemainingMs(applyInactiveTime(closedSession, 600 * MINUTE))).toBe(6 * MINUTE);
});

test('time left in a section does not carry over to the next', () => {
  expect(getTestRemainingMs(leaveSection(createRunningSession('mock'), MINUTE))).toBe(25 * MINUTE);
});

test('an untimed section never expires', () => {
  const session = createRunningSession('mock', [{durationSeconds: null}]);

  expect(applyInactiveTime(session, 600 * MINUTE).phase).toBe('questions');
});

describe('resolveSession', () => {
  const position = {sectionIndex: 1, pageIndex: 4, remainingSeconds: 500};

  test('adopts the position of an attempt from another phone', () => {
    expect(getPosition(resolveSession(undefined, createAttempt(position), SECTIONS))).toEqual(
      position,
    );
  });

  test('moves to a later section that another phone reported', () => {
    expect(
      getPosition(
        resolveSession(createRunningSession('practice'), createAttempt(position), SECTIONS),
      ),
    ).toEqual(position);
  });

  test('keeps the stored session within the same section', () => {
    const storedSession = createRunningSession('practice');

    expect(
      resolveSession(storedSession, createAttempt({...position, sectionIndex: 0}), SECTIONS),
    ).toBe(storedSession);
  });
});
