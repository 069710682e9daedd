import { act, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { showToast } from '@/stores/toastStore';

import { ToastHost } from './ToastHost';

it('dismisses a toast that is swiped up', async () => {
  showToast({ tone: 'success', icon: 'briefcase', title: 'New job' });
  render(<ToastHost />);

  await act(async () =>
    fireGestureHandler(getByGestureTestId('swipe-up'), [{ translationY: -40, velocityY: 0 }]),
  );

  expect(screen.queryByText('New job')).not.toBeOnTheScreen();
});
