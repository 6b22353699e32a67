import { act, render, screen } from '@testing-library/react-native';
import { TransitionTouchBlocker } from '../../../navigation/TransitionTouchBlocker.js';

const listBlockingViews = () => screen.queryAllByTestId('touch-blocker');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('renders no blocking view before a navigation', () => {
  render(<TransitionTouchBlocker navigationState={{ index: 0 }} />);

  expect(listBlockingViews()).toHaveLength(0);
});

test.each([
  [0, 1],
  [299, 1],
  [300, 0],
])('%i ms after a navigation, renders %i blocking views', (elapsedMs, expectedCount) => {
  render(<TransitionTouchBlocker navigationState={{ index: 0 }} />);
  act(() => jest.advanceTimersByTime(200));

  screen.rerender(<TransitionTouchBlocker navigationState={{ index: 1 }} />);
  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(listBlockingViews()).toHaveLength(expectedCount);
});
