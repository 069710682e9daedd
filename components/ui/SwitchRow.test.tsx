import { render, screen, userEvent } from '@testing-library/react-native';

import { SwitchRow } from './SwitchRow';

it('inverts the value when the row is tapped', async () => {
  const onValueChange = jest.fn();
  render(<SwitchRow title="Notifications" value onValueChange={onValueChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Notifications', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});
