import type { Company } from '@installbay/domain/company';
import { can } from '@installbay/domain/permissions';
import {
  NavigationContainer,
  type InitialState,
  type NavigationState,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useJobsAhead } from '@/hooks/useJobsAhead';
import { SessionContext, type Session } from '@/hooks/useSession';
import { useSessionRefresh } from '@/hooks/useSessionRefresh';
import { LockOffer } from '@/screens/lock/LockOffer';
import { ScannerScreen } from '@/screens/scanning/ScannerScreen';
import { ScanPurposeProvider } from '@/screens/scanning/scanPurpose';
import { useStoreState } from '@/store/hooks';
import type { Person } from '@/store/session.slice';
import { AREAS } from './areas';
import { Stack } from './Stack';
import { Tabs } from './Tabs';

interface Props {
  company: Company;
  person: Person;
  /** Home, unless given. */
  startAt?: InitialState;
  onMove(state?: NavigationState): void;
}

export function SignedInNavigator({
  company,
  person,
  startAt,
  onMove,
}: Props): ReactElement {
  const session = useMemo<Session>(
    () => ({
      ...person,
      company,
      can: (...wanted) => can(person.role, ...wanted),
    }),
    [company, person],
  );
  const isLockOnOffer = useStoreState(state => state.lock.isOnOffer);
  const animation = useReducedMotion() ? 'fade' : 'default';
  useJobsAhead(session.can);
  useSessionRefresh(person);
  return (
    <SessionContext value={session}>
      <ScanPurposeProvider>
        <NavigationContainer initialState={startAt} onStateChange={onMove}>
          <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen
              name="Scanner"
              component={ScannerScreen}
              options={{ animation: 'fade' }}
            />
            {AREAS.map((area, index) => (
              <Stack.Group key={index}>{area.screens(session.can)}</Stack.Group>
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </ScanPurposeProvider>
      {isLockOnOffer && <LockOffer />}
    </SessionContext>
  );
}
