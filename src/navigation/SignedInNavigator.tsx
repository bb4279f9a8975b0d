import type { Company } from '@installbay/domain/company';
import { can } from '@installbay/domain/permissions';
import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { SessionContext, type Session } from '@/hooks/useSession';
import { useSessionRefresh } from '@/hooks/useSessionRefresh';
import { ScannerScreen } from '@/screens/scanning/ScannerScreen';
import { ScanPurposeProvider } from '@/screens/scanning/scanPurpose';
import type { Person } from '@/store/session.slice';
import { AREAS } from './areas';
import { Stack } from './Stack';
import { Tabs } from './Tabs';

interface Props {
  company: Company;
  person: Person;
}

export function SignedInNavigator({ company, person }: Props): ReactElement {
  const session = useMemo<Session>(
    () => ({
      ...person,
      company,
      can: (...wanted) => can(person.role, ...wanted),
    }),
    [company, person],
  );
  useSessionRefresh();
  return (
    <SessionContext value={session}>
      <ScanPurposeProvider>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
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
    </SessionContext>
  );
}
