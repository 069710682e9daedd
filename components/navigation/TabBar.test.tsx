import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { TabBar } from './TabBar';

const ROUTE_NAMES = ['Home', 'Earnings', 'Job', 'Support', 'Profile'];
const Tab = createBottomTabNavigator();

function renderTabs(badgeCounts: Record<string, number> = {}) {
  render(
    <NavigationContainer>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        {ROUTE_NAMES.map((name) => (
          <Tab.Screen key={name} name={name} options={{ tabBarBadge: badgeCounts[name] }}>
            {() => <Text>{name} screen</Text>}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </NavigationContainer>,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each(ROUTE_NAMES)('opens the %s screen from its tab', async (name) => {
  renderTabs();

  await userEvent.press(screen.getByRole('tab', { name }));

  expect(screen.getByText(`${name} screen`)).toBeOnTheScreen();
});

it('marks only the focused tab as selected', async () => {
  renderTabs();

  await userEvent.press(screen.getByRole('tab', { name: 'Job' }));

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Job');
});

it('includes tabBarBadge in the accessible name', () => {
  renderTabs({ Job: 2 });

  expect(screen.getByRole('tab', { name: 'Job, 2 new' })).toBeOnTheScreen();
});

it('abbreviates a badge count above 99', () => {
  renderTabs({ Support: 100 });

  expect(screen.getByText('99+')).toBeOnTheScreen();
});

it('shows no badge for a count of zero', () => {
  renderTabs({ Job: 0 });

  expect(screen.queryByText('0')).toBeNull();
});
