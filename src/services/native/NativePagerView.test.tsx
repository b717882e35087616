import {fireEvent, render, screen} from '@testing-library/react-native';

import {NativePagerView} from './NativePagerView';

const mockPager = {setPage: jest.fn(), setPageWithoutAnimation: jest.fn()};
const onPageChange = jest.fn();

jest.mock('react-native-pager-view', () => 'PagerView');

const createPager = pageIndex => (
  <NativePagerView pageIndex={pageIndex} onPageChange={onPageChange} />
);
const selectPage = position => fireEvent(screen.root, 'pageSelected', {nativeEvent: {position}});

beforeEach(() => {
  jest.clearAllMocks();
  render(createPager(3), {createNodeMock: () => mockPager});
});

test('animates to an adjacent page', () => {
  screen.rerender(createPager(4));

  expect(mockPager.setPage).toHaveBeenCalledWith(4);
});

test('jumps to a distant page', () => {
  screen.rerender(createPager(40));

  expect(mockPager.setPageWithoutAnimation).toHaveBeenCalledWith(40);
});

test('reports a swipe', () => {
  selectPage(2);

  expect(onPageChange).toHaveBeenCalledWith(2);
});

test('does not report a page that the caller selected', () => {
  screen.rerender(createPager(4));

  selectPage(4);

  expect(onPageChange).not.toHaveBeenCalled();
});

test('does not report the late event of a page that the caller has left', () => {
  screen.rerender(createPager(4));
  screen.rerender(createPager(5));

  selectPage(4);

  expect(onPageChange).not.toHaveBeenCalled();
});

test('reports a swipe that interrupts an animation', () => {
  screen.rerender(createPager(4));
  fireEvent(screen.root, 'pageScrollStateChanged', {nativeEvent: {pageScrollState: 'dragging'}});

  selectPage(3);

  expect(onPageChange).toHaveBeenCalledWith(3);
});
