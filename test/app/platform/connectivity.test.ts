import NetInfo from '@react-native-community/netinfo';
import { connectivity } from '@/platform/adapters/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  ['a connection', true, true],
  ['no connection', false, false],
  ['a state not known yet', true, null],
])('%s reports online as %s', (_state, isOnline, isConnected) => {
  const listener = jest.fn();
  connectivity.watch(listener);
  const [report] = NetInfo.addEventListener.mock.lastCall;

  // With its probe off, the library always says that the internet is out of reach.
  report({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(isOnline);
});

test('no outside address is probed', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});
