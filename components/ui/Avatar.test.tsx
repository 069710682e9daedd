import { render, screen } from '@testing-library/react-native';

import { Avatar } from './Avatar';

it.each([
  [' marlon', 'M'],
  ['e\u0301mile', 'E\u0301'],
  ['किरण', 'कि'],
  ['𠮷田', '𠮷'],
  ['👩🏽‍🔧 Ana', '👩🏽‍🔧'],
  ['🇧🇷 Ana', '🇧🇷'],
])('shows the whole first character of "%s"', (name, expectedInitial) => {
  render(<Avatar name={name} />);

  expect(screen.getByText(expectedInitial, { includeHiddenElements: true })).toBeOnTheScreen();
});
