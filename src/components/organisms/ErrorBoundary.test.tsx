import {fireEvent, screen} from '@testing-library/react-native';

import {renderWithProviders} from '../../../test/render';
import {Text} from '../atoms/Text';
import {ErrorBoundary} from './ErrorBoundary';

const RENDER_ERROR = new Error('render failed');

async function renderFailingContent() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const onError = jest.fn();
  const Content = jest.fn(() => {
    throw RENDER_ERROR;
  });
  await renderWithProviders(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );
  return {Content, onError};
}

test('a render error is reported', async () => {
  const {onError} = await renderFailingContent();

  expect(onError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('"Try again" renders the content again', async () => {
  const {Content} = await renderFailingContent();
  Content.mockImplementation(() => <Text>Home</Text>);

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
