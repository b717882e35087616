import {waitFor} from '@testing-library/react-native';

import {pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {Button} from '../atoms/Button';
import {MistakeReviewRow} from './MistakeReviewRow';

const ROUTE = '/progress/mistake-reviews';

function RowScreen({navigation}) {
  return (
    <>
      <MistakeReviewRow goal="ielts" mistakeCount={3} />
      <Button label="Open another screen" onPress={() => navigation.push('Previous')} />
    </>
  );
}

async function renderRow() {
  const view = await renderScreen(RowScreen);
  view.api.setResponse('post', ROUTE, {itemId: 'review'});
  return view;
}

test('the row opens the review that the server created', async () => {
  const {getCurrentRoute} = await renderRow();

  await pressButton(/Review your mistakes/);

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({name: 'TestIntro', params: {itemId: 'review'}}),
  );
});

test('a late response does not interrupt another screen', async () => {
  const {api, getCurrentRoute, queryClient} = await renderRow();
  const releaseResponse = api.delayResponse('post', ROUTE);
  await pressButton(/Review your mistakes/);
  await pressButton('Open another screen');

  releaseResponse();

  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(getCurrentRoute().name).toBe('Previous');
});
