import {fireEvent, screen} from '@testing-library/react-native';
import {Text as SvgText} from 'react-native-svg';

import {createFigure} from '../../../../test/factories/questions';
import {renderWithProviders} from '../../../../test/render';
import {FigureCard} from './FigureCard';

function listSvgLabels() {
  return screen.UNSAFE_getAllByType(SvgText).map(label => label.props.children);
}

test.each(['bar', 'line'])('a %s chart shows its values', async type => {
  await renderWithProviders(<FigureCard figure={createFigure({type})} />);

  expect(listSvgLabels()).toEqual(expect.arrayContaining(['18', '33']));
});

test('a pie chart lists its values', async () => {
  await renderWithProviders(<FigureCard figure={createFigure({type: 'pie'})} />);

  expect(screen.getByRole('img')).toHaveTextContent('Car18Bus33');
});

test('a chart can be read as a table', async () => {
  await renderWithProviders(<FigureCard figure={createFigure()} />);

  fireEvent.press(screen.getByRole('button', {name: 'Show as a table'}));

  expect(screen.getByText('33')).toBeOnTheScreen();
});

test('a numbered marker shows the number of its question', async () => {
  const shapes = [
    {type: 'marker', coordinates: [10, 10], label: '2', fill: 'none', isDashed: false},
  ];

  await renderWithProviders(
    <FigureCard figure={createFigure({type: 'drawing', shapes})} firstNumber={9} />,
  );

  expect(listSvgLabels()).toEqual(['10']);
});
