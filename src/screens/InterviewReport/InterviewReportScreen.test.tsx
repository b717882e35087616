import {act, fireEvent, screen} from '@testing-library/react-native';

import {recordAnswer, startTestAttempt} from '../../../test/attemptActions';
import {acceptAttemptUploads} from '../../../test/factories/attempts';
import {createPart, createSection} from '../../../test/factories/content';
import {createEvaluation} from '../../../test/factories/evaluations';
import {
  createInterview,
  createInterviewEvaluation,
  FUNDING_QUESTION,
} from '../../../test/factories/interviews';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {createFakeServices} from '../../../test/fakeServices';
import {renderScreen} from '../../../test/render';
import {InterviewReportScreen} from './InterviewReportScreen';

function renderReport({
  evaluation = createInterviewEvaluation([true, false]),
  isOnline = true,
  item = createInterview(),
}) {
  const api = new FakeApiClient();
  acceptAttemptUploads(api);
  api.setResponse('get', '/evals/{response_id}', evaluation);
  const services = createFakeServices();
  services.networkMonitor.setOnline(isOnline);
  const params = store => {
    const attemptId = startTestAttempt(store, item);
    recordAnswer({store, services}, attemptId, {questionId: FUNDING_QUESTION.id});
    return {attemptId};
  };
  return renderScreen(InterviewReportScreen, {api, services, params});
}

test('shows the points covered', async () => {
  await renderReport({});

  expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
});

test('shows the delivery scores', async () => {
  await renderReport({});

  expect(await screen.findByLabelText('Pronunciation: 74 out of 100')).toBeOnTheScreen();
});

test('an interview without criteria shows only the delivery', async () => {
  const part = createPart({questions: [{...FUNDING_QUESTION, rubricCriteria: []}]});
  const item = createInterview({sections: [createSection({section: 'interview', parts: [part]})]});

  await renderReport({item, evaluation: createInterviewEvaluation([])});

  expect(await screen.findByText('Delivery')).toBeOnTheScreen();
  expect(screen.queryByText('points covered')).toBeNull();
});

test('an answer with a missed point can be redone', async () => {
  const {getCurrentRoute} = await renderReport({});

  fireEvent.press(await screen.findByRole('button', {name: 'Redo'}));

  expect(getCurrentRoute()).toMatchObject({
    name: 'RecordAnswer',
    params: {questionId: FUNDING_QUESTION.id},
  });
});

test('a failed evaluation shows no score', async () => {
  await renderReport({evaluation: createEvaluation({status: 'failed'})});

  expect(await screen.findByText('We couldn’t score this answer.')).toBeOnTheScreen();
  expect(screen.queryByText('points covered')).toBeNull();
});

test('the report of an offline interview arrives after reconnecting', async () => {
  const {services} = await renderReport({isOnline: false});
  await screen.findByText('Your report will arrive later');

  await act(async () => services.networkMonitor.setOnline(true));

  expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
});
