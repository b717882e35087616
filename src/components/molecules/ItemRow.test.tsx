import {fireEvent, screen} from '@testing-library/react-native';

import {createItemSummary} from '../../../test/factories/content';
import {renderScreen} from '../../../test/render';
import {ItemRow} from './ItemRow';

test('the subtitle lists format, duration and topic', async () => {
  await renderScreen(() => <ItemRow item={createItemSummary()} />);

  expect(screen.getByText('Topical · 10 min · Nature')).toBeOnTheScreen();
});

test.each([
  [{kind: 'test'}, 'TestIntro'],
  [{kind: 'audio'}, 'Listening'],
  [{kind: 'tutorial', section: 'interview'}, 'InterviewTutorial'],
  [{kind: 'tutorial', section: 'vocabulary'}, 'WordTutorial'],
  [{kind: 'test', isLocked: true}, 'Plans'],
])('an item with %j opens %s', async (fields, name) => {
  const item = createItemSummary(fields);
  const {getCurrentRoute} = await renderScreen(() => <ItemRow item={item} />);

  fireEvent.press(screen.getByRole('button'));

  expect(getCurrentRoute()).toEqual({name, params: {itemId: item.id}});
});
