import {createResponse} from '../../test/factories/attempts';
import {createEvaluation} from '../../test/factories/evaluations';
import {createInterviewEvaluation} from '../../test/factories/interviews';
import {getAnswerStatus, listCurrentResponses} from './interviews';

function listCurrentVersions(overridesList) {
  const responses = overridesList.map(overrides =>
    createResponse({questionId: 'question-1', ...overrides}),
  );
  return listCurrentResponses(responses, 'question-1').map(response => response.version);
}

test('a new answer supersedes the earlier one and its follow-ups', () => {
  expect(listCurrentVersions([{version: 3}, {version: 1}, {version: 2, followUpIndex: 0}])).toEqual(
    [3],
  );
});

test('a text read aloud is not an answer', () => {
  expect(listCurrentVersions([{version: 1}, {version: 2, referenceText: 'Three.'}])).toEqual([1]);
});

test.each([
  ['scored', 'finished', false, createInterviewEvaluation([true])],
  ['unscorable', 'finished', true, createEvaluation({unscorableReason: 'silence'})],
  ['failed', 'finished', true, createEvaluation({status: 'failed'})],
  ['failed', 'refused', true, undefined],
  ['scoring', 'unsent', true, undefined],
  ['queued', 'unsent', false, undefined],
  ['queued', 'error', false, undefined],
])(
  'status is %s for phase=%s, isServerReachable=%s',
  (expected, phase, isReachable, evaluation) => {
    expect(getAnswerStatus({phase, evaluation}, isReachable)).toBe(expected);
  },
);
