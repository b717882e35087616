import {fireEvent, screen} from '@testing-library/react-native';

import {startTestAttempt} from '../../../test/attemptActions';
import {createProfile} from '../../../test/factories/accounts';
import {createAttemptSummary} from '../../../test/factories/attempts';
import {createCataloguePage} from '../../../test/factories/content';
import {createInterview} from '../../../test/factories/interviews';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {renderScreen} from '../../../test/render';
import {InterviewsScreen} from './InterviewsScreen';

const VISA_TUTORIAL = createInterview({format: null, title: 'Paying for your studies'});
const JOB_TUTORIAL = createInterview({format: null, title: 'Why this job', interviewType: 'job'});

function renderTab({goal = 'ielts', attempts = [], prepareStore} = {}) {
  const api = new FakeApiClient();
  api.setResponse('get', '/profile', createProfile({goal}));
  api.setResponse('get', '/content', createCataloguePage({items: [VISA_TUTORIAL, JOB_TUTORIAL]}));
  api.setResponse('get', '/attempts', {attempts, nextCursor: null});
  return renderScreen(InterviewsScreen, {api, prepareStore});
}

test('opens on the interview type of the learner’s goal', async () => {
  await renderTab({goal: 'job'});

  expect(await screen.findByText(JOB_TUTORIAL.title)).toBeOnTheScreen();
  expect(screen.queryByText(VISA_TUTORIAL.title)).toBeNull();
});

test('a type without items shows the empty state', async () => {
  await renderTab();

  fireEvent.press(screen.getByRole('tab', {name: 'PhD'}));

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});

test('a finished mock interview opens its report', async () => {
  const attempt = createAttemptSummary({
    goal: 'visa',
    section: 'interview',
    format: 'mock',
    submittedAt: '2026-01-05T08:00:00Z',
  });
  const {getCurrentRoute} = await renderTab({attempts: [attempt]});

  fireEvent.press(await screen.findByText(attempt.title));

  expect(getCurrentRoute()).toEqual({name: 'InterviewReport', params: {attemptId: attempt.id}});
});

test('tutorial practice is not offered for resuming', async () => {
  await renderTab({prepareStore: store => startTestAttempt(store, VISA_TUTORIAL)});

  await screen.findByText('Tutorials');

  expect(screen.queryByRole('button', {name: 'Resume'})).toBeNull();
});
