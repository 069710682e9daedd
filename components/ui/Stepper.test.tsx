import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Stepper } from './Stepper';

const STEPS = ['Accepted', 'En route', 'Arrived', 'In progress', 'Completed'];

function renderStepper({ width = 390, fontScale = 1 } = {}) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
  render(<Stepper steps={STEPS} currentIndex={3} />);
}

function getVisibleLabels() {
  return STEPS.filter((label) => screen.queryByText(label));
}

it('names the current step for screen readers', () => {
  renderStepper();

  expect(screen.getByRole('progressbar')).toHaveAccessibleName('Step 4 of 5: In progress');
});

it('shows every label at a width of 390 dp', () => {
  renderStepper({ width: 390 });

  expect(getVisibleLabels()).toEqual(STEPS);
});

it('shows only the current label at a width of 320 dp', () => {
  renderStepper({ width: 320 });

  expect(getVisibleLabels()).toEqual(['In progress']);
});

it('shows only the current label with large system text', () => {
  renderStepper({ fontScale: 1.5 });

  expect(getVisibleLabels()).toEqual(['In progress']);
});
