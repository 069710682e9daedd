import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';

it('shows an error as an alert', () => {
  render(<TextField label="Email" error="Enter your email" />);

  expect(screen.getByRole('alert', { name: 'Enter your email' })).toBeOnTheScreen();
});

it('announces an error when it appears', () => {
  render(<TextField label="Name" />);

  screen.rerender(<TextField label="Name" error="Enter your name" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter your name');
});
