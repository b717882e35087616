import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';

import {NativeVideoView} from './NativeVideoView';

jest.mock('react-native-video', () => 'Video');

test('reports the position in milliseconds', () => {
  const onProgress = jest.fn();
  render(<NativeVideoView uri="file:///a.m4a" isPaused={false} onProgress={onProgress} />);

  fireEvent(screen.root, 'progress', {currentTime: 1.5});

  expect(onProgress).toHaveBeenCalledWith(1500);
});

test('seeks to the exact position, in seconds', () => {
  const ref = createRef();
  const seek = jest.fn();
  render(<NativeVideoView ref={ref} uri="file:///a.m4a" isPaused />, {
    createNodeMock: () => ({seek}),
  });

  ref.current.seekTo(1500);

  expect(seek).toHaveBeenCalledWith(1.5, 0);
});
