import {screen} from '@testing-library/react-native';

import {createItem} from '../../../test/factories/content';
import {createEntry, createWordsOptions} from '../../../test/factories/words';
import {pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {WordTutorialScreen} from './WordTutorialScreen';

const item = createItem({
  kind: 'tutorial',
  lexicon: [createEntry('scarce')],
  lesson: [{heading: 'A usual mistake', text: '', points: ['Not: Rooms are scare.']}],
});

function renderTutorial() {
  return renderScreen(WordTutorialScreen, {
    ...createWordsOptions({item}),
    params: {itemId: item.id},
  });
}

test('a mistake is marked as wrong in place of its prefix', async () => {
  await renderTutorial();

  await pressButton('Next');

  expect(screen.getByText('Rooms are scare.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wrong')).toBeOnTheScreen();
});

test('the last step records on an attempt of the tutorial', async () => {
  const {getCurrentRoute, store} = await renderTutorial();

  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Record yourself');

  const {name, params} = getCurrentRoute();
  expect(name).toBe('RecordAnswer');
  expect(store.getState().attempts[params.attemptId].itemId).toBe(item.id);
});
