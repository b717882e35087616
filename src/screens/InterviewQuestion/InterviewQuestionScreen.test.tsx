import {fireEvent, screen} from '@testing-library/react-native';

import {
  createInterview,
  FUNDING_QUESTION,
  PLANS_QUESTION,
} from '../../../test/factories/interviews';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {renderScreen} from '../../../test/render';
import {InterviewQuestionScreen} from './InterviewQuestionScreen';

async function renderAndPress(...buttonNames: string[]) {
  const item = createInterview({format: null});
  const api = new FakeApiClient();
  api.setResponse('get', '/items/{item_id}', item);
  const params = {itemId: item.id, questionIndex: 0};
  const view = await renderScreen(InterviewQuestionScreen, {api, params});
  for (const name of buttonNames) {
    fireEvent.press(await screen.findByRole('button', {name}));
  }
  return view;
}

test.each([
  [['Practise this answer', 'Read the sample aloud'], FUNDING_QUESTION.sampleAnswer],
  [['Practise this answer', 'Answer in your own words'], undefined],
  [['Read sentence 2 aloud'], 'They have saved forty thousand dollars.'],
])('%j opens the recorder with referenceText=%s', async (buttonNames, referenceText) => {
  const {getCurrentRoute} = await renderAndPress(...buttonNames);

  expect(getCurrentRoute()).toMatchObject({name: 'RecordAnswer', params: {referenceText}});
});

test('recordings on the same day share one attempt', async () => {
  const {store} = await renderAndPress('Read sentence 1 aloud', 'Read sentence 2 aloud');

  expect(Object.keys(store.getState().attempts)).toHaveLength(1);
});

test('Next question shows the following prompt', async () => {
  await renderAndPress('Next question');

  expect(await screen.findByText(PLANS_QUESTION.prompt)).toBeOnTheScreen();
});
