import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ChoosePasswordScreen } from '@/screens/access/ChoosePasswordScreen';
import { CompanyCodeScreen } from '@/screens/access/CompanyCodeScreen';
import { SignInScreen } from '@/screens/access/SignInScreen';
import { ExploreScreen } from '@/screens/explore/ExploreScreen';
import { QuoteFormScreen } from '@/screens/explore/QuoteFormScreen';
import { QuoteSentScreen } from '@/screens/explore/QuoteSentScreen';
import { useStoreState } from '@/store/hooks';
import { Stack } from './Stack';

/** The three steps before the company's data. Only the present one has screens. */
export function AccessNavigator(): ReactElement {
  const hasCompany = useStoreState(state => state.session.company !== null);
  const hasToken = useStoreState(state => state.session.token !== null);
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {!hasCompany && (
          <>
            <Stack.Screen name="CompanyCode" component={CompanyCodeScreen} />
            <Stack.Screen name="Explore" component={ExploreScreen} />
            <Stack.Screen name="QuoteForm" component={QuoteFormScreen} />
            <Stack.Screen name="QuoteSent" component={QuoteSentScreen} />
          </>
        )}
        {hasCompany && !hasToken && (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
        {hasCompany && hasToken && (
          <Stack.Screen
            name="ChoosePassword"
            component={ChoosePasswordScreen}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
