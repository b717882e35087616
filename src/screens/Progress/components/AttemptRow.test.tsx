import {screen} from '@testing-library/react-native';

import {createAttemptSummary} from '../../../../test/factories/attempts';
import {renderScreen} from '../../../../test/render';
import {AttemptRow} from './AttemptRow';

test.each([
  [{state: 'scored', format: 'topical', correctCount: 8, markCount: 10}, /8\/10/],
  [{state: 'scored', score: null, correctCount: null}, /No score/],
  [{state: 'abandoned'}, /Not finished/],
  [{state: 'submitted', isAwaitingPlan: true}, /Needs a plan/],
])('an attempt with %j shows %s', async (fields, expectedText) => {
  await renderScreen(() => <AttemptRow attempt={createAttemptSummary(fields)} />);

  expect(screen.getByRole('button')).toHaveTextContent(expectedText);
});
