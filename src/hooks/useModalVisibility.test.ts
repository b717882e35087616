import {act, renderHook} from '@testing-library/react-native';

import {DISMISSAL_DURATION_MS, useModalVisibility} from './useModalVisibility';

function useModals(requestedName) {
  return {
    sheet: useModalVisibility(requestedName === 'sheet'),
    dialog: useModalVisibility(requestedName === 'dialog'),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the first modal is visible at once', () => {
  const {result} = renderHook(useModals, {initialProps: 'sheet'});

  expect(result.current).toEqual({sheet: true, dialog: false});
});

test('a modal that replaces another waits for its dismissal', () => {
  const {result, rerender} = renderHook(useModals, {initialProps: 'sheet'});

  rerender('dialog');
  expect(result.current).toEqual({sheet: false, dialog: false});

  act(() => jest.advanceTimersByTime(DISMISSAL_DURATION_MS));
  expect(result.current).toEqual({sheet: false, dialog: true});
});
