import {fireEvent, screen} from '@testing-library/react-native';

import {
  createCardState,
  createDeck,
  createEntry,
  createWordsOptions,
} from '../../../test/factories/words';
import {pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {ClozeActivityScreen} from './ClozeActivityScreen';
import {MatchActivityScreen} from './MatchActivityScreen';

async function selectOptions(...names) {
  for (const name of names) {
    fireEvent.press(await screen.findByRole('radio', {name}));
  }
}

test.each([
  ['humid', 'Correct'],
  ['rigid', 'The answer is “humid”'],
])('filling the blank with %s shows "%s"', async (option, expectedText) => {
  await renderScreen(ClozeActivityScreen, createWordsOptions({cards: [createCardState('humid')]}));

  await selectOptions(option);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

test('a wrong pair counts as a miss in the summary', async () => {
  await renderScreen(MatchActivityScreen, createWordsOptions());

  await selectOptions('humid', 'Hard to find.');
  await selectOptions(...createDeck().lexicon.flatMap(({word, definition}) => [definition, word]));
  await pressButton('Continue');

  expect(screen.getByText('3 of 4 right first time')).toBeOnTheScreen();
});

test('an activity needs several words', async () => {
  await renderScreen(
    MatchActivityScreen,
    createWordsOptions({item: createDeck({lexicon: [createEntry('humid')]})}),
  );

  expect(await screen.findByText('Not enough words yet')).toBeOnTheScreen();
});
