import {act, renderHook} from '@testing-library/react-native';

import {mockAppState} from '../../test/recording';
import {useCountdown} from './useCountdown';

function renderCountdown(durationMs) {
  const {setAppState} = mockAppState();
  const deadline = Date.now() + durationMs;
  const onExpire = jest.fn();
  return {...renderHook(() => useCountdown(deadline, onExpire)), onExpire, setAppState};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the remaining time is rounded up to whole seconds', () => {
  const {result} = renderCountdown(10_500);

  act(() => jest.advanceTimersByTime(2000));

  expect(result.current).toBe(9);
});

test('onExpire is called once', async () => {
  const {onExpire, setAppState} = renderCountdown(2000);

  act(() => jest.advanceTimersByTime(5000));
  await setAppState('active');

  expect(onExpire).toHaveBeenCalledTimes(1);
});

test('time spent in the background counts', async () => {
  const {result, setAppState} = renderCountdown(60_000);

  jest.setSystemTime(Date.now() + 45_000);
  await setAppState('active');

  expect(result.current).toBe(15);
});
