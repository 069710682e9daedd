import { act, render } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { BottomSheet } from './BottomSheet';

it.each([
  { rule: 'closes after a long swipe down', translationY: 150, velocityY: 0, closeCount: 1 },
  { rule: 'closes after a fast swipe down', translationY: 30, velocityY: 1200, closeCount: 1 },
  { rule: 'stays open after a short, slow swipe', translationY: 30, velocityY: 0, closeCount: 0 },
  { rule: 'stays open after a swipe up', translationY: -150, velocityY: 0, closeCount: 0 },
])('$rule', async ({ translationY, velocityY, closeCount }) => {
  const onClose = jest.fn();
  render(
    <BottomSheet isVisible title="Choose a date" onClose={onClose}>
      {null}
    </BottomSheet>,
  );

  await act(async () =>
    fireGestureHandler(getByGestureTestId('swipe-down'), [{ translationY, velocityY }]),
  );

  expect(onClose).toHaveBeenCalledTimes(closeCount);
});
