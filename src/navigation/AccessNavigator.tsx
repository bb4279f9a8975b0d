import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CompanyCodeScreen } from '@/screens/access/CompanyCodeScreen';
import { SignInScreen } from '@/screens/access/SignInScreen';
import { useStoreState } from '@/store/hooks';
import { Stack } from './Stack';

export function AccessNavigator(): ReactElement {
  const hasCompany = useStoreState(state => state.session.company !== null);
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasCompany ? (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        ) : (
          <Stack.Screen name="CompanyCode" component={CompanyCodeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
