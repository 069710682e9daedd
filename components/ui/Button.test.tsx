import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

function pressAccept() {
  return userEvent.press(screen.getByRole('button', { name: 'Accept' }));
}

it('ignores a second tap while the promise of onPress is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  render(<Button label="Accept" onPress={onPress} />);

  await pressAccept();
  await pressAccept();

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts a second tap after the promise of onPress has resolved', async () => {
  const onPress = jest.fn(() => Promise.resolve());
  render(<Button label="Accept" onPress={onPress} />);

  await pressAccept();
  await pressAccept();

  expect(onPress).toHaveBeenCalledTimes(2);
});

it.each([{ isLoading: true }, { disabled: true }])('ignores a tap with %o', async (props) => {
  const onPress = jest.fn();
  render(<Button label="Accept" onPress={onPress} {...props} />);

  await pressAccept();

  expect(onPress).not.toHaveBeenCalled();
});

it('reports the busy state while loading', () => {
  render(<Button label="Accept" onPress={jest.fn()} isLoading />);

  expect(screen.getByRole('button', { name: 'Accept' })).toBeBusy();
});
