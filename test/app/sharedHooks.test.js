import { onlineManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useImageRetry } from '../../app/hooks/useImageRetry.js';
import { useLayout } from '../../app/hooks/useLayout.js';
import { useStagedItems } from '../../app/hooks/useStagedItems.js';

test.each([
  [390, 844, false],
  [844, 390, false],
  [956, 440, false],
  [960, 600, true],
  [820, 1180, true],
  [375, 1180, false],
])('a window of %i × %i has the tablet layout: %s', (width, height, expected) => {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
  expect(renderHook(useLayout).result.current.isTablet).toBe(expected);
});

describe('a failed image', () => {
  const renderImage = () => renderHook(useImageRetry, { initialProps: ['a.png'] });
  const failImage = (result) => act(() => result.current.handlers.onError());
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('is retried four times, and again after a reconnection', () => {
    const { result } = renderImage();
    const sourceCounts = Array.from({ length: 5 }, () => {
      failImage(result);
      act(() => jest.runOnlyPendingTimers());
      return result.current.sources.length;
    });
    expect(sourceCounts).toEqual([1, 1, 1, 1, 0]);

    act(() => [false, true].forEach((isOnline) => onlineManager.setOnline(isOnline)));
    expect(result.current.sources).toEqual(['a.png']);
  });

  test('does not pass its state to the next image of a recycled row', () => {
    const { result, rerender } = renderImage();
    failImage(result);
    act(() => jest.runOnlyPendingTimers());
    rerender(['b.png']);
    expect(result.current).toMatchObject({ sources: ['b.png'], isRetrying: false });
  });
});

describe('useStagedItems', () => {
  const createItems = (ids) => [...ids].map((id) => ({ id }));
  const joinIds = (items) => items.map(({ id }) => id).join('');
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    ['', 'abcd', 2, 'ab'],
    ['wxyz', 'abcd', 2, 'abyz'],
    ['wxay', 'abcd', 2, 'aby'],
    ['vwxyz', 'abc', 2, 'abx'],
    ['wxyz', 'a', 2, 'a'],
    ['wxyz', '', 2, ''],
    ['wxyz', 'abcd', 0, 'abcd'],
  ])(
    'from "%s" to "%s" with a leadingCount of %i returns "%s" for one frame',
    (previousIds, nextIds, leadingCount, expected) => {
      const { result, rerender } = renderHook((items) => useStagedItems(items, leadingCount), {
        initialProps: createItems(previousIds),
      });
      const nextItems = createItems(nextIds);
      rerender(nextItems);
      expect(joinIds(result.current)).toBe(expected);
      act(() => jest.runOnlyPendingTimers());
      expect(result.current).toBe(nextItems);
    },
  );
});
