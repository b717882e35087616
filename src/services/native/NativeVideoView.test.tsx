import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';

import {NativeVideoView, STOP_TIMEOUT_MS} from './NativeVideoView';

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

describe('while playing', () => {
  let onInterrupt;

  beforeEach(() => {
    jest.useFakeTimers();
    onInterrupt = jest.fn();
    render(<NativeVideoView uri="file:///a.m4a" isPaused={false} onInterrupt={onInterrupt} />);
  });

  afterEach(() => jest.useRealTimers());

  test.each([
    ['audioBecomingNoisy', {}],
    ['audioFocusChanged', {hasAudioFocus: false}],
    ['playbackStateChanged', {isPlaying: false}],
  ])('%s with %j is an interruption', (eventName, payload) => {
    fireEvent(screen.root, eventName, payload);
    act(() => jest.advanceTimersByTime(STOP_TIMEOUT_MS));

    expect(onInterrupt).toHaveBeenCalledTimes(1);
  });

  test('the short stop of a seek is not an interruption', () => {
    fireEvent(screen.root, 'playbackStateChanged', {isPlaying: false});
    fireEvent(screen.root, 'playbackStateChanged', {isPlaying: true});
    act(() => jest.advanceTimersByTime(STOP_TIMEOUT_MS));

    expect(onInterrupt).not.toHaveBeenCalled();
  });
});
