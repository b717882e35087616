import {screen} from '@testing-library/react-native';

import {dependencies} from '../../../package.json';
import {pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import licenses from '../../assets/licenses.json';
import {LicensesScreen} from './LicensesScreen';

test('every dependency is listed (run `npm run licenses` after a change)', () => {
  expect(licenses.map(({name}) => name)).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});

test('a row opens its licence text', async () => {
  await renderScreen(LicensesScreen);

  await pressButton(/^Bricolage Grotesque/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
