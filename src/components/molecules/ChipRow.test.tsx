import {fireEvent, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {renderWithProviders} from '../../../test/render';
import {ChipRow} from './ChipRow';

const OPTIONS = ['Listening', 'Writing'].map(label => ({label, value: label}));

test('a selected chip beyond the edge is centred', async () => {
  await renderWithProviders(
    <ChipRow label="Skill" options={OPTIONS} value="Writing" onChange={jest.fn()} />,
  );
  const scrollView = screen.UNSAFE_getByType(ScrollView);

  fireEvent(scrollView, 'layout', {nativeEvent: {layout: {width: 320}}});
  fireEvent(screen.getByText('Writing'), 'layout', {nativeEvent: {layout: {x: 400, width: 80}}});

  expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({x: 280, animated: true});
});
