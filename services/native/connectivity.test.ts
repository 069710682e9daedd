import { createConnectivityService } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
const { configure, addEventListener } = jest.requireMock('@react-native-community/netinfo');

it('checks reachability against the backend on both platforms', () => {
  createConnectivityService('https://api.example.com');

  expect(configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://api.example.com/api/health',
    useNativeReachability: false,
  });
});

it.each([
  [200, true],
  [503, false],
])('maps health status %d to reachable %s', async (status, expected) => {
  createConnectivityService('https://api.example.com');

  expect(await configure.mock.lastCall[0].reachabilityTest({ status })).toBe(expected);
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('maps %j to connected %s', (state, expected) => {
  const listener = jest.fn();
  createConnectivityService('https://api.example.com').onChange(listener);

  addEventListener.mock.lastCall[0](state);

  expect(listener.mock.lastCall[0]).toBe(expected);
});

it('reports the network type', () => {
  const listener = jest.fn();
  createConnectivityService('https://api.example.com').onChange(listener);

  addEventListener.mock.lastCall[0]({ isConnected: true, type: 'cellular' });

  expect(listener).toHaveBeenCalledWith(true, 'cellular');
});
