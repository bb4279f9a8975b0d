import { trigger } from 'react-native-haptic-feedback';
import { haptics } from '@/platform/adapters/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('a good scan, a refused one and a completion each feel different', () => {
  haptics.play('accepted');
  haptics.play('refused');
  haptics.play('completed');

  expect(trigger.mock.calls.map(([feedback]) => feedback)).toEqual([
    'impactMedium',
    'notificationError',
    'notificationSuccess',
  ]);
});
